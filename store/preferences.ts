import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useShallow } from "zustand/react/shallow";

import { CYCLE_LENGTHS, PERIOD_LENGTHS, type TypicalLengths } from "@/domain/cycle";

const length = ({ min, max, usual }: { min: number; max: number; usual: number }) =>
  z.int().min(min).max(max).catch(usual);

/** A missing or damaged value falls back alone, and takes no other with it. */
const preferencesSchema = z.object({
  onboarded: z.boolean().catch(false),
  calmMode: z.boolean().catch(false),
  cycleTracking: z.boolean().catch(true),
  typicalCycleLen: length(CYCLE_LENGTHS),
  typicalPeriodLen: length(PERIOD_LENGTHS),
  syncEnabled: z.boolean().catch(false),
  lastSyncAt: z.string().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = create<Preferences>()(
  persist(() => preferencesSchema.parse({}), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => preferencesSchema.parse(stored ?? {}),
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
