import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OngoingIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";
import { durationMs } from "@/domain/attacks";
import { dayOf } from "@/domain/days";
import type { Attack } from "@/domain/records";
import { describeDuration, describeMomentFrom } from "@/domain/wording";
import { useOngoingId, useOpenAttacks } from "@/hooks/diary/attacks";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { useNow } from "@/store/clock";
import { useQuickLog } from "@/store/quickLog";
import { LARGE_TEXT_SCALE, themedStyles, useLook } from "@/theme/look";

import { OngoingControls } from "./OngoingControls";

/** The least height that leaves some of the page in sight above the card. */
const ROOM_AT_FOOT = 720;

/**
 * The card stays at the foot, in thumb reach. Without room for that it scrolls with the page, and
 * so does "Log migraine", which would otherwise hide End.
 */
export const useIsCardInPage = () => {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { textScale } = useLook();
  return (
    !!useOngoingId() && (textScale >= LARGE_TEXT_SCALE || height - top - bottom < ROOM_AT_FOOT)
  );
};

/**
 * Drawing the controls where she cannot reach them would only slow her taps. So they are left out
 * under the sheet, and when the sheet gives way to the form, they are drawn after it.
 */
const useHasControls = () => {
  const isUnderSheet = useQuickLog(({ isOpen }) => isOpen);
  const wasUnderSheet = useDeferredValue(isUnderSheet);
  return useIsFocused() ? !isUnderSheet : !wasUnderSheet;
};

const AttackCard = ({ attack }: { attack: Attack }) => {
  const { id, startAt, severity } = attack;
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { uses24Hours } = useDeviceCalendar();
  const now = useNow();
  const hasControls = useHasControls();
  const open = () => navigate("Attack", { id });

  return (
    <View style={styles.card} testID="ongoing-card">
      <TileCard
        icon={OngoingIcon}
        wash="cautionWash"
        title={`Ongoing for ${describeDuration(durationMs(attack, now))}`}
        detail={`Since ${describeMomentFrom(dayOf(now), startAt, uses24Hours)}`}
        onPress={open}
      />
      {hasControls && <OngoingControls id={id} severity={severity} onEnded={open} />}
    </View>
  );
};

/** Keyed by its attack, so that a failure or an Undo never passes to the next one. */
export const OngoingCard = () => {
  const { ongoing } = useOpenAttacks();
  return ongoing && <AttackCard key={ongoing.id} attack={ongoing} />;
};

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: 17,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
