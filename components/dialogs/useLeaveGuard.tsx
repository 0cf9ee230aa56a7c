import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";

import { closeDialog, showDialog, useDialog } from "@/store/dialog";

import { Dialog } from "./Dialog";

type Question = { dialog: ReactElement; leave(): void };

/** Closes the question and returns it, if it is still on show. */
const withdraw = (question: Question | null) => {
  if (useDialog.getState().dialog !== question?.dialog) return null;
  closeDialog();
  return question;
};

/** Asks before a changed form is left, by button or gesture. The function returned leaves unasked. */
export const useLeaveGuard = (hasChanges: boolean) => {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  const question = useRef<Question>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    const dialog = (
      <Dialog
        title="Leave without saving?"
        message="Your changes here will be lost."
        choices={[{ label: "Discard changes", kind: "caution", run: leave }]}
        cancelLabel="Keep editing"
      />
    );
    question.current = { dialog, leave };
    showDialog(dialog);
  });

  // Back may come while a save is under way. Once that has landed, there is nothing to ask.
  useEffect(() => {
    if (!hasChanges) withdraw(question.current)?.leave();
  }, [hasChanges]);

  return () => {
    if (mayLeave.current) return;
    mayLeave.current = true;
    withdraw(question.current);
    navigation.goBack();
  };
};
