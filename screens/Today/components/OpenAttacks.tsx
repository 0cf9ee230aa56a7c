import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { OngoingIcon, UnendedIcon } from "@/components/ui/icons";
import { Note } from "@/components/ui/Note";
import { Problem } from "@/components/ui/Problem";
import { TileCard } from "@/components/ui/TileCard";
import { durationMs } from "@/domain/attacks";
import { dayOf } from "@/domain/days";
import { counted, describeDuration, describeMoment, describeMomentFrom } from "@/domain/wording";
import { useOpenAttacks, endAttack } from "@/hooks/diary/attacks";
import { feelSaved } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { useNow } from "@/store/clock";
import { themedStyles } from "@/theme/look";

/** An import can bring hundreds. Each one that is answered makes room for the next. */
const UNENDED_SHOWN = 3;

export const OpenAttacks = () => {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { uses24Hours } = useDeviceCalendar();
  const { ongoing, unended } = useOpenAttacks();
  const now = useNow();
  const { run, problem } = useAction();

  const end = (id: string) =>
    run(async () => {
      await endAttack({ id });
      feelSaved();
      navigate("Attack", { id });
    });

  return (
    <>
      {ongoing && (
        <View style={styles.ongoing} testID="ongoing-card">
          <TileCard
            icon={OngoingIcon}
            wash="cautionWash"
            title={`Ongoing for ${describeDuration(durationMs(ongoing, now))}`}
            detail={`Severity ${ongoing.severity} · since ${describeMomentFrom(dayOf(now), ongoing.startAt, uses24Hours)}`}
            onPress={() => navigate("Attack", { id: ongoing.id })}
          />
          <View style={styles.end}>
            <Problem message={problem} />
            <Button
              label="End"
              spokenLabel="End attack"
              kind="soft"
              testID="end-attack"
              onPress={() => end(ongoing.id)}
            />
          </View>
        </View>
      )}
      {unended.slice(0, UNENDED_SHOWN).map(({ id, startAt }) => (
        <TileCard
          key={id}
          icon={UnendedIcon}
          wash="cautionWash"
          title="When did this attack end?"
          detail={`It started on ${describeMoment(startAt, uses24Hours)}`}
          testID="unended-card"
          onPress={() => navigate("Attack", { id })}
        />
      ))}
      {unended.length > UNENDED_SHOWN && (
        <Note>And {counted(unended.length - UNENDED_SHOWN, "earlier attack")} with no end.</Note>
      )}
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  ongoing: { borderRadius: 16, backgroundColor: colors.card },
  end: { padding: 12, paddingTop: 0, gap: 8 },
}));
