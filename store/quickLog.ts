import { create } from "zustand";

export const useQuickLog = create(() => ({ isOpen: false }));

export const openQuickLog = () => useQuickLog.setState({ isOpen: true });
export const closeQuickLog = () => useQuickLog.setState({ isOpen: false });
