import { useMemo } from "react";

import { splitOpenAttacks } from "@/domain/attacks";
import { useNow } from "@/store/clock";
import { useDiary } from "@/store/diary";

export const useOpenAttacks = () => {
  const open = useDiary(({ openAttacks }) => openAttacks);
  const now = useNow();
  return useMemo(() => splitOpenAttacks(open, now), [open, now]);
};
