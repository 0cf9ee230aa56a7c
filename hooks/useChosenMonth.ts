import { useState } from "react";

import { monthOf, type Month } from "@/domain/days";
import { useToday } from "@/store/clock";

/** A month to step through. A new `visit` turns it to `first`, and a new month to that month. */
export const useChosenMonth = (visit?: unknown, first?: Month) => {
  const present = monthOf(useToday());
  const [choice, setChoice] = useState({ present, visit, month: first ?? present });
  if (choice.visit !== visit) setChoice({ present, visit, month: first ?? present });
  else if (choice.present !== present) setChoice({ present, visit, month: present });
  const step = (months: number, latest = Infinity) =>
    setChoice((last) => ({ ...last, month: Math.min(latest, last.month + months) }));
  return { month: choice.month, present, step };
};
