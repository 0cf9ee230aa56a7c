import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { showDialog } from "../store/dialog";
import { Dialog } from "./Dialog";

/** Asks before a changed form is left, by button or gesture. The function returned leaves unasked. */
export const useLeaveGuard = (hasChanges: boolean) => {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    showDialog(
      <Dialog
        title="Leave without saving?"
        message="Your changes here will be lost."
        choices={[{ label: "Discard changes", kind: "caution", run: leave }]}
        cancelLabel="Keep editing"
      />,
    );
  });

  return () => {
    if (mayLeave.current) return;
    mayLeave.current = true;
    navigation.goBack();
  };
};
