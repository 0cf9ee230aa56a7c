import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SavedIcon } from "@/components/ui/icons";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { closeQuickLog } from "@/store/quickLog";

type Props = { severity: number; onAddDetails(): void };

/** Save and Finish share one size and place, so the thumb need not move. */
export const MAIN_BUTTON = { minHeight: 72, borderRadius: 20 };

export const Saved = ({ severity, onAddDetails }: Props) => {
  const title = `Saved, severity ${severity}`;
  useAnnouncement(title);
  return (
    <>
      <View role="alert">
        <EmptyState
          icon={SavedIcon}
          title={title}
          detail="The details can wait until you feel better."
        />
      </View>
      <Button label="Add details" kind="soft" testID="add-details" onPress={onAddDetails} />
      <Button label="Finish" testID="finish" style={MAIN_BUTTON} onPress={closeQuickLog} />
    </>
  );
};
