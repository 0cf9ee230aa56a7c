import { hideAsync as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DialogHost } from "./components/dialogs/DialogHost";
import { AppNavigator } from "./navigation/AppNavigator";
import { loadTodaysCode } from "./navigation/loadTodaysCode";
import { UnopenedDiary } from "./screens/Fault";
import { CrashGuard } from "./screens/Fault/CrashGuard";
import { launch, launchAgain, startChores, useLaunchAttempt, type Launch } from "./store/launch";
import { loadFonts } from "./theme/loadFonts";
import { LookProvider } from "./theme/LookProvider";
import { readReduceMotion } from "./theme/reduceMotion";
import { FIRST_WINDOW_METRICS } from "./theme/system";
import { reportFault } from "./utils/reportFault";

void preventAutoHideAsync();

export const App = () => {
  const [outcome, setOutcome] = useState<(Launch & { attempt: number }) | null>(null);
  const attempt = useLaunchAttempt();

  useEffect(() => {
    const fonts = loadFonts().catch((error: unknown) => reportFault("fonts", error));
    const motion = readReduceMotion().catch((error: unknown) => reportFault("motion", error));
    const launching = launch();
    loadTodaysCode();
    void Promise.all([launching, fonts, motion]).then(([launched]) =>
      setOutcome({ ...launched, attempt }),
    );
    return () => void launching.then(({ stop }) => stop());
  }, [attempt]);

  useEffect(() => (outcome && !outcome.fault ? startChores() : undefined), [outcome]);

  // The dark splash stays until the preferences are known, so no bright frame can slip through.
  if (!outcome) return null;
  return (
    <SafeAreaProvider initialMetrics={FIRST_WINDOW_METRICS} onLayout={() => void hideSplash()}>
      <LookProvider>
        {/* Keyed, so that no screen keeps what it read from a file that was set aside. */}
        <CrashGuard key={outcome.attempt}>
          {outcome.fault ? (
            <UnopenedDiary cause={outcome.fault} onRetry={launchAgain} />
          ) : (
            <DialogHost>
              <AppNavigator />
            </DialogHost>
          )}
        </CrashGuard>
      </LookProvider>
    </SafeAreaProvider>
  );
};
