import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { MoreIcon } from "@/components/ui/icons";
import { Tappable } from "@/components/ui/Tappable";
import { openQuickLog } from "@/store/quickLog";
import { themedStyles } from "@/theme/look";

export const LogButton = () => (
  <Tappable testID="log-migraine" style={useStyles().button} onPress={openQuickLog}>
    <Glyph icon={MoreIcon} tone="onAction" size={28} />
    <AppText type="title" tone="onAction">
      Log migraine
    </AppText>
  </Tappable>
);

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 96,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    borderRadius: 24,
    backgroundColor: colors.action,
  },
}));
