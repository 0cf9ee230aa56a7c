import { useNavigation } from "@react-navigation/native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { dateOf, timestampFromWallClock, type Day } from "@/domain/days";
import type { Attack, Dose } from "@/domain/records";
import { describeDay } from "@/domain/wording";
import { useToday } from "@/store/clock";
import { useTypicalLengths } from "@/store/preferences";

import { AttackRow } from "./AttackRow";
import { DayPeriod } from "./DayPeriod";
import { PeriodStepButton } from "./PeriodStepButton";

type Props = { day: Day; attacks: Attack[]; doses: Dose[] };

export const DayList = ({ day, attacks, doses }: Props) => {
  const { navigate } = useNavigation();
  const today = useToday();
  const typical = useTypicalLengths();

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
        <AttackRow
          key={attack.id}
          day={day}
          attack={attack}
          doses={doses.filter(({ attackId }) => attackId === attack.id)}
        />
      ))}
      {typical && <DayPeriod day={day} typicalLength={typical.typicalPeriodLen} />}
      {day <= today && <Button label="Add attack" kind="soft" testID="add-attack" onPress={add} />}
      {day <= today && typical && <PeriodStepButton day={day} />}
    </>
  );
};
