import { Note } from "@/components/ui/Note";
import type { DayRange } from "@/domain/days";
import { attacksTouching } from "@/domain/statistics";
import { counted } from "@/domain/wording";
import { useAttacksNear } from "@/hooks/diary/calendar";
import { useNow } from "@/store/clock";

export const Contents = (range: DayRange) => {
  const now = useNow();
  const shown = useAttacksNear(range);
  if (!shown) return null;
  const count = attacksTouching(shown.attacks, shown.range, now).length;
  return (
    <Note>
      {count === 0
        ? "No attacks recorded on these dates."
        : `The report will list ${counted(count, "attack")}.`}{" "}
      It is made on this device, and you choose who gets it.
    </Note>
  );
};
