import { useNavigation } from "@react-navigation/native";
import { View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { QuickDoses } from "@/components/diary/QuickDoses";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { LessIcon, MoreIcon, OngoingIcon } from "@/components/ui/icons";
import { Problem } from "@/components/ui/Problem";
import { TileCard } from "@/components/ui/TileCard";
import { durationMs } from "@/domain/attacks";
import { dayOf } from "@/domain/days";
import { MAX_SEVERITY } from "@/domain/limits";
import type { Attack } from "@/domain/records";
import { describeDuration, describeMomentFrom } from "@/domain/wording";
import { endAttack, stepSeverity, useOngoingId, useOpenAttacks } from "@/hooks/diary/attacks";
import { feelSaved, feelStep } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { useNow } from "@/store/clock";
import { useQuickLog } from "@/store/quickLog";
import { LARGE_TEXT_SCALE, themedStyles, useLook } from "@/theme/look";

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

const Controls = ({ attack }: { attack: Attack }) => {
  const { id, startAt, severity } = attack;
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { uses24Hours } = useDeviceCalendar();
  const now = useNow();
  // The sheet has its own chips. Drawing these unseen as well would slow each of its taps.
  const isUnderSheet = useQuickLog(({ isOpen }) => isOpen);
  const { attempt, problem } = useAction();

  const step = (by: number) => {
    feelStep();
    void attempt(() => stepSeverity(id, by));
  };

  const end = () =>
    attempt(async () => {
      await endAttack({ id });
      feelSaved();
      navigate("Attack", { id });
    });

  return (
    <View style={styles.card} testID="ongoing-card">
      <TileCard
        icon={OngoingIcon}
        wash="cautionWash"
        title={`Ongoing for ${describeDuration(durationMs(attack, now))}`}
        detail={`Since ${describeMomentFrom(dayOf(now), startAt, uses24Hours)}`}
        onPress={() => navigate("Attack", { id })}
      />
      <View style={styles.controls}>
        <View style={styles.severity}>
          <IconButton
            icon={LessIcon}
            label="Lower severity"
            testID="severity-down"
            style={styles.step}
            disabled={severity === 0}
            onPress={() => step(-1)}
          />
          <View accessible aria-live="polite" style={styles.reading}>
            <AppText type="title" centered>
              Severity {severity}
            </AppText>
            <AppText type="cellNote" tone="quietInk" centered>
              Worst so far
            </AppText>
          </View>
          <IconButton
            icon={MoreIcon}
            label="Raise severity"
            testID="severity-up"
            style={styles.step}
            disabled={severity === MAX_SEVERITY}
            onPress={() => step(1)}
          />
        </View>
        <Problem message={problem} />
        {!isUnderSheet && (
          <QuickDoses attackId={id}>
            <Button label="End" spokenLabel="End attack" testID="end-attack" onPress={end} />
          </QuickDoses>
        )}
      </View>
    </View>
  );
};

/** Keyed by its attack, so that a failure or an Undo never passes to the next one. */
export const OngoingCard = () => {
  const { ongoing } = useOpenAttacks();
  return ongoing && <Controls key={ongoing.id} attack={ongoing} />;
};

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: 17,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  controls: { padding: 12, paddingTop: 0, gap: 8 },
  severity: { flexDirection: "row", alignItems: "center", marginBottom: 4 },
  reading: { flex: 1 },
  step: { width: 56, height: 56, borderRadius: 28, backgroundColor: colors.accentWash },
}));
