import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";

import { useHardwareBack } from "@/hooks/useHardwareBack";
import { closeQuickLog, useQuickLog } from "@/store/quickLog";

import { Sheet } from "./components/Sheet";

/** The next entry's sheet is built and measured ahead of time, unseen, so a tap only reveals it. */
export const QuickLog = () => {
  const { isOpen, serial } = useQuickLog();
  const isFocused = useIsFocused();
  const prepared = useDeferredValue(isFocused ? serial : null, null);
  useHardwareBack(isOpen && isFocused ? closeQuickLog : undefined);
  if (isOpen) return <Sheet key={serial} isOpen />;
  return isFocused && prepared !== null ? <Sheet key={prepared} isOpen={false} /> : null;
};
