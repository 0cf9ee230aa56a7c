import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

/** `serial` tells one dialog from the next, so that they share no state. */
export const useDialog = create<{ dialog: ReactElement | null; serial: number }>(() => ({
  dialog: null,
  serial: 0,
}));

export const showDialog = (dialog: ReactElement) => {
  // A dialog makes room only for a keyboard that comes up after it.
  Keyboard.dismiss();
  useDialog.setState(({ serial }) => ({ dialog, serial: serial + 1 }));
};

export const closeDialog = () => useDialog.setState({ dialog: null });
