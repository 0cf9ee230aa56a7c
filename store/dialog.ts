import type { ReactElement } from "react";
import { create } from "zustand";

/** `serial` tells one dialog from the next, so that they share no state. */
export const useDialog = create<{ dialog: ReactElement | null; serial: number }>(() => ({
  dialog: null,
  serial: 0,
}));

export const showDialog = (dialog: ReactElement) =>
  useDialog.setState(({ serial }) => ({ dialog, serial: serial + 1 }));

export const closeDialog = () => useDialog.setState({ dialog: null });
