import { useNavigation } from "@react-navigation/native";

import { SeverityDot } from "@/components/diary/SeverityDot";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { TileCard } from "@/components/ui/TileCard";
import { bandOf } from "@/domain/attacks";
import { dateOf, timestampFromWallClock, type Day } from "@/domain/days";
import type { Attack } from "@/domain/records";
import { describeDay, describeLength, describeMomentFrom } from "@/domain/wording";
import { useOpenAttacks } from "@/hooks/diary/attacks";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { useToday } from "@/store/clock";

type Props = { day: Day; attacks: Attack[] };

export const DayList = ({ day, attacks }: Props) => {
  const { navigate } = useNavigation();
  const { uses24Hours } = useDeviceCalendar();
  const { ongoing } = useOpenAttacks();
  const today = useToday();

  const add = () =>
    navigate(
      "Attack",
      day === today ? {} : { startAt: timestampFromWallClock(`${dateOf(day)}T12:00`) },
    );

  return (
    <>
      <AppText type="heading" role="heading">
        {describeDay(day, "dddd D MMMM")}
      </AppText>
      {attacks.length === 0 && <Note>No attacks on this day.</Note>}
      {attacks.map((attack) => (
        <TileCard
          key={attack.id}
          tile={<SeverityDot band={bandOf(attack.severity)} />}
          title={`Severity ${attack.severity}`}
          detail={[
            describeMomentFrom(day, attack.startAt, uses24Hours),
            attack.id === ongoing?.id ? "ongoing" : describeLength(attack),
          ]
            .filter(Boolean)
            .join(" · ")}
          testID="day-attack"
          onPress={() => navigate("Attack", { id: attack.id })}
        />
      ))}
      {day <= today && <Button label="Add attack" kind="soft" testID="add-attack" onPress={add} />}
    </>
  );
};
