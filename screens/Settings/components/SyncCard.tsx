import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import { ToggleLine } from "@/components/ui/OptionLine";
import { counted, describeMomentFrom } from "@/domain/wording";
import { useBacklog } from "@/hooks/diary/sync";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { describeStatus } from "@/services/sync/statusWording";
import { useToday } from "@/store/clock";
import { usePreferences } from "@/store/preferences";
import { setSyncEnabled, syncNow, useSyncStatus } from "@/store/sync";

export const SyncCard = () => {
  const { uses24Hours } = useDeviceCalendar();
  const today = useToday();
  const status = useSyncStatus();
  const isEnabled = usePreferences(({ syncEnabled }) => syncEnabled);
  const lastSyncAt = usePreferences((preferences) => preferences.lastSyncAt);
  const { waiting = 0, setAside = 0 } = useBacklog() ?? {};

  const { title, detail } = describeStatus(status, waiting);
  const facts = [
    waiting > 0 && `${counted(waiting, "change")} waiting`,
    setAside > 0 &&
      `${counted(setAside, "record")} in iCloud could not be read. If another device has a newer version of the app, update this one.`,
    lastSyncAt && `Last synced ${describeMomentFrom(today, lastSyncAt, uses24Hours)}`,
  ];
  const canSync = isEnabled && !(status.state === "paused" && status.cause === "noModule");

  return (
    <Card>
      <ToggleLine
        label="iCloud sync"
        detail="Copies attacks, doses, periods and lists to your own private iCloud."
        testID="sync-toggle"
        value={isEnabled}
        onChange={setSyncEnabled}
      />
      <View testID="sync-status" accessible aria-live="polite" style={styles.status}>
        <AppText>{title}</AppText>
        {[detail, ...(canSync ? facts : [])].map((line) => line && <Note key={line}>{line}</Note>)}
      </View>
      {canSync && <Button label="Sync now" kind="soft" onPress={syncNow} />}
    </Card>
  );
};

const styles = StyleSheet.create({ status: { gap: 2 } });
