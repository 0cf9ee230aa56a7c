import { useStore } from "@tanstack/react-form";
import { useState } from "react";

import { EarlierRow } from "@/components/diary/EarlierRow";
import { MomentField } from "@/components/fields/MomentField";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import { timesFrom, timesUntil, type LengthAnswer } from "@/domain/attackLength";
import { durationMs, endingNow } from "@/domain/attacks";
import { shiftedBy } from "@/domain/clocks";
import { HOUR_MS, dayOf, instantOf, type Timestamp } from "@/domain/days";
import {
  counted,
  describeDuration,
  describeLength,
  describeMomentFrom,
  describeTime,
} from "@/domain/wording";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { useNow } from "@/store/clock";

import type { AttackEditor } from "../useAttackForm";
import { HowLong } from "./HowLong";

type Props = Pick<AttackEditor, "form" | "length" | "moves" | "problems" | "setTimes"> & {
  isNew: boolean;
  isOngoing: boolean;
  storedEnd: Timestamp | null;
  wasRefused: boolean;
};

const hoursBetween = (from: Timestamp, to: Timestamp) =>
  (instantOf(to) - instantOf(from)) / HOUR_MS;

export const Times = (props: Props) => {
  const { form, length, moves, problems, setTimes, isNew, isOngoing, storedEnd } = props;
  const { uses24Hours } = useDeviceCalendar();
  const now = useNow();
  const startAt = useStore(form.store, ({ values }) => values.startAt);
  const endAt = useStore(form.store, ({ values }) => values.endAt);
  // An attack that is added for today opens at the present, which says nothing of its start.
  const [countsBack, setCountsBack] = useState(isNew && startAt === now);

  const timesFor = (answer: LengthAnswer) =>
    countsBack ? timesUntil(now, answer) : timesFrom(startAt, answer);

  const changeStart = (next: Timestamp) => {
    setCountsBack(false);
    setTimes(length === null ? { startAt: next, endAt } : timesFrom(next, length), length);
  };

  const summarise = () => {
    if (problems.startAt || problems.endAt) return "When";
    if (endAt) {
      const end = describeMomentFrom(dayOf(startAt), endAt, uses24Hours);
      const lasted = describeLength({ startAt, endAt });
      if (storedEnd) return lasted ? `Ended ${end} · lasted ${lasted}` : `Ended ${end}`;
      return lasted ? `Until ${end} · ${lasted}` : `Until ${end}`;
    }
    if (isOngoing) return `Ongoing for ${describeDuration(durationMs({ startAt, endAt }, now))}`;
    return isNew ? "When" : "When did this attack end?";
  };

  const movedCount = Object.values(moves).filter(({ takenAt, to }) => takenAt !== to).length;

  return (
    <Card>
      <AppText type="heading" role="heading" testID="attack-summary">
        {summarise()}
      </AppText>
      {storedEnd && (
        <EarlierRow
          label="When it ended"
          unmoved={describeTime(storedEnd, uses24Hours)}
          hours={endAt ? hoursBetween(endAt, storedEnd) : null}
          maxHours={hoursBetween(startAt, storedEnd)}
          onChoose={(hours) =>
            setTimes({ startAt, endAt: hours ? shiftedBy(storedEnd, -hours * HOUR_MS) : storedEnd })
          }
        />
      )}
      <MomentField
        label="Start"
        isCompact
        value={startAt}
        problem={problems.startAt}
        onChange={(value) => changeStart(value ?? "")}
      />
      {!storedEnd && !isOngoing && (
        <HowLong
          answer={length}
          offersNoEnd={isNew}
          problem={props.wasRefused ? problems.length : undefined}
          timesFor={timesFor}
          onAnswer={(answer) => setTimes(timesFor(answer), answer)}
        />
      )}
      <MomentField
        label="End"
        isCompact
        value={endAt}
        suggest={() => (isOngoing ? endingNow(startAt, now) : startAt)}
        notBefore={startAt}
        problem={problems.endAt}
        onChange={(value) => setTimes({ startAt, endAt: value })}
      />
      {movedCount > 0 && (
        <Note role="status">{counted(movedCount, "dose")} moved with the attack.</Note>
      )}
    </Card>
  );
};
