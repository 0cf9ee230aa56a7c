import { FieldFrame } from "@/components/fields/FieldFrame";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { LENGTH_CHOICES, describeNoEnd, type LengthAnswer } from "@/domain/attackLength";
import type { AttackTimes } from "@/domain/attacks";
import { isInFuture } from "@/domain/problems";
import { useNow } from "@/store/clock";

const QUESTION = "How long?";

type Props = {
  answer: LengthAnswer | null;
  offersNoEnd: boolean;
  problem: string | undefined;
  timesFor(answer: LengthAnswer): AttackTimes;
  onAnswer(answer: LengthAnswer): void;
};

export const HowLong = ({ answer, offersNoEnd, problem, timesFor, onAnswer }: Props) => {
  const now = useNow();
  return (
    <FieldFrame label={QUESTION} problem={problem}>
      <ChipRow role="radiogroup" aria-label={QUESTION}>
        {LENGTH_CHOICES.map(({ ms, label }) => (
          <Chip
            key={ms}
            role="radio"
            label={label}
            isChosen={answer === ms}
            disabled={isInFuture(timesFor(ms).endAt, now)}
            onPress={() => onAnswer(ms)}
          />
        ))}
        {offersNoEnd && (
          <Chip
            role="radio"
            label={describeNoEnd(timesFor("noEnd").startAt, now)}
            isChosen={answer === "noEnd"}
            onPress={() => onAnswer("noEnd")}
          />
        )}
      </ChipRow>
    </FieldFrame>
  );
};
