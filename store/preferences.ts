import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useShallow } from "zustand/react/shallow";

import { CYCLE_LENGTHS, PERIOD_LENGTHS, type TypicalLengths } from "@/domain/cycle";

export type Preferences = TypicalLengths & {
  onboarded: boolean;
  calmMode: boolean;
  cycleTracking: boolean;
  syncEnabled: boolean;
  lastSyncAt: string | null;
};

const flag = (value: unknown, fallback: boolean) => (typeof value === "boolean" ? value : fallback);

const length = (
  value: unknown,
  { min, max, usual }: { min: number; max: number; usual: number },
) =>
  Number.isInteger(value) && Number(value) >= min && Number(value) <= max ? Number(value) : usual;

/**
 * A missing or damaged value falls back alone, and takes no other with it. zod is not used here,
 * because it would then have to load before the first screen.
 */
const preferencesFrom = (stored: Record<string, unknown>): Preferences => ({
  onboarded: flag(stored.onboarded, false),
  calmMode: flag(stored.calmMode, false),
  cycleTracking: flag(stored.cycleTracking, true),
  typicalCycleLen: length(stored.typicalCycleLen, CYCLE_LENGTHS),
  typicalPeriodLen: length(stored.typicalPeriodLen, PERIOD_LENGTHS),
  syncEnabled: flag(stored.syncEnabled, false),
  lastSyncAt: typeof stored.lastSyncAt === "string" ? stored.lastSyncAt : null,
});

export const usePreferences = create<Preferences>()(
  persist(() => preferencesFrom({}), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => preferencesFrom(Object(stored)),
    skipHydration: true,
  }),
);

export const setPreferences = (changes: Partial<Preferences>) => usePreferences.setState(changes);

/** Null while cycle tracking is off. */
export const useTypicalLengths = (): TypicalLengths | null =>
  usePreferences(
    useShallow(({ cycleTracking, typicalCycleLen, typicalPeriodLen }) =>
      cycleTracking ? { typicalCycleLen, typicalPeriodLen } : null,
    ),
  );
