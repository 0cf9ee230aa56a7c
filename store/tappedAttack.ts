import type { Attack } from "@/domain/records";

import { useDiary } from "./diary";

let tapped: Attack | undefined;

/** Hands an attack over to its screen. Route parameters would put it in the preview's address. */
export const noteTapped = (attack: Attack) => {
  tapped = attack;
};

/** A copy to draw while the stored attack is being read. A tapped one serves once, as it goes stale. */
export const attackInMemory = (id: string) => {
  const known = [...useDiary.getState().openAttacks, tapped].find((attack) => attack?.id === id);
  tapped = undefined;
  return known;
};
