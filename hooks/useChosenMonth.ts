import { useState } from "react";

import { monthOf } from "../domain/days";
import { useToday } from "../store/clock";

/** A month to step through. It goes back to the present one when that, or `visit`, changes. */
export const useChosenMonth = (visit?: unknown) => {
  const present = monthOf(useToday());
  const [choice, setChoice] = useState({ present, visit, offset: 0 });
  if (choice.present !== present || choice.visit !== visit)
    setChoice({ present, visit, offset: 0 });
  const step = (months: number, latest = Infinity) =>
    setChoice((last) => ({
      ...last,
      offset: Math.min(latest - last.present, last.offset + months),
    }));
  return { month: choice.present + choice.offset, present, step };
};
