import { useMemo } from "react";

import { sortOutOpen } from "../domain/attacks";
import { useNow } from "../store/clock";
import { useDiary } from "../store/diary";

export const useOpenAttacks = () => {
  const open = useDiary(({ openAttacks }) => openAttacks);
  const now = useNow();
  return useMemo(() => sortOutOpen(open, now), [open, now]);
};
