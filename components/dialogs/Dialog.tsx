import { useCallback, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Button, type ButtonKind } from "@/components/ui/Button";
import { Problem } from "@/components/ui/Problem";
import { useAction } from "@/hooks/useAction";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { closeDialog, useDialog } from "@/store/dialog";
import { themedStyles } from "@/theme/look";

import { Overlay } from "./Overlay";

export type Choice = {
  label: string;
  kind?: ButtonKind;
  disabled?: boolean;
  testID?: string;
  /** The dialog closes once this is done. If it fails, the dialog stays and says so. */
  run(): unknown;
};

type Props = {
  title: string;
  message?: string;
  choices: Choice[];
  /** What has been entered in the dialog. When it changes, the last failure no longer applies. */
  entry?: string;
  /** In thumb reach, and clear of one-tap controls that a second tap could land on. */
  isAtFoot?: boolean;
  cancelLabel?: string;
  onCancel?(): void;
  children?: ReactNode;
};

/** Every question that the app asks. Pass it to `showDialog`. */
export const Dialog = (props: Props) => {
  const {
    title,
    message,
    choices,
    entry,
    isAtFoot,
    cancelLabel = "Cancel",
    onCancel,
    children,
  } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const action = useAction();
  const [triedEntry, setTriedEntry] = useState(entry);

  const cancel = useCallback(() => {
    closeDialog();
    onCancel?.();
  }, [onCancel]);
  useHardwareBack(cancel);

  const choose = (run: Choice["run"]) =>
    action.run(async () => {
      setTriedEntry(entry);
      const { serial } = useDialog.getState();
      await run();
      // The choice may have put up the next question.
      if (useDialog.getState().serial === serial) closeDialog();
    });

  return (
    <Overlay label={title} onDismiss={cancel}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[
          styles.centre,
          isAtFoot && styles.foot,
          { paddingTop: top + 16, paddingBottom: bottom + 16 },
        ]}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.card}>
          <AppText type="heading" role="heading">
            {title}
          </AppText>
          {message && <AppText tone="quietInk">{message}</AppText>}
          {children}
          <Problem message={entry === triedEntry ? action.problem : undefined} />
          <View style={styles.choices}>
            {choices.map(({ run, kind = "soft", ...button }) => (
              <Button key={button.label} kind={kind} onPress={() => choose(run)} {...button} />
            ))}
            <Button label={cancelLabel} kind="plain" onPress={cancel} />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
};

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: "center", alignItems: "center", paddingHorizontal: 16 },
  foot: { justifyContent: "flex-end" },
  card: {
    width: "100%",
    maxWidth: 380,
    padding: 20,
    paddingBottom: 12,
    gap: 12,
    borderRadius: 20,
    backgroundColor: colors.card,
  },
  choices: { gap: 8, marginTop: 4 },
}));
