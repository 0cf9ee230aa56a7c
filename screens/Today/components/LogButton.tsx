import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { MoreIcon } from "@/components/ui/icons";
import { Tappable } from "@/components/ui/Tappable";
import { useOngoingId } from "@/hooks/diary/attacks";
import { openQuickLog } from "@/store/quickLog";
import { themedStyles } from "@/theme/look";

/** During an attack it keeps its place but loses its fill, so that the eye goes to the card. */
export const LogButton = () => {
  const styles = useStyles();
  const isQuiet = !!useOngoingId();
  const tone = isQuiet ? "accent" : "onAction";
  return (
    <Tappable
      testID="log-migraine"
      style={[styles.button, isQuiet ? styles.quiet : styles.filled]}
      onPress={openQuickLog}
    >
      <Glyph icon={MoreIcon} tone={tone} size={28} />
      <AppText type="title" tone={tone}>
        Log migraine
      </AppText>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 96,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    borderRadius: 24,
  },
  filled: { backgroundColor: colors.action },
  quiet: { borderWidth: 1.5, borderColor: colors.line },
}));
