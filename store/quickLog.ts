import { create } from "zustand";

/** `serial` tells one entry from the next, so that they share no state. */
export const useQuickLog = create(() => ({ isOpen: false, serial: 0 }));

export const openQuickLog = () => useQuickLog.setState({ isOpen: true });

export const closeQuickLog = () =>
  useQuickLog.setState(({ isOpen, serial }) => ({
    isOpen: false,
    serial: serial + Number(isOpen),
  }));
