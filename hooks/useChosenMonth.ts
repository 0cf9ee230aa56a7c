import { useState } from "react";

import { monthOf } from "@/domain/days";
import { useToday } from "@/store/clock";

/** A month to step through. It goes back to the present one when that, or `visit`, changes. */
export const useChosenMonth = (visit?: unknown) => {
  const present = monthOf(useToday());
  const [choice, setChoice] = useState({ present, visit, month: present });
  if (choice.present !== present || choice.visit !== visit)
    setChoice({ present, visit, month: present });
  const step = (months: number, latest = Infinity) =>
    setChoice((last) => ({ ...last, month: Math.min(latest, last.month + months) }));
  return { month: choice.month, present, step };
};
