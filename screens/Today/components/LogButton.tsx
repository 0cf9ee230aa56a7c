import { Glyph } from "../../../components/Glyph";
import { MoreIcon } from "../../../components/icons";
import { Tappable } from "../../../components/Tappable";
import { Words } from "../../../components/Words";
import { openQuickLog } from "../../../store/quickLog";
import { themedSheet } from "../../../theme/look";

export const LogButton = () => (
  <Tappable testID="log-migraine" style={useStyles().button} onPress={openQuickLog}>
    <Glyph icon={MoreIcon} tone="onAction" size={28} />
    <Words type="title" tone="onAction">
      Log migraine
    </Words>
  </Tappable>
);

const useStyles = themedSheet((colors) => ({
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
