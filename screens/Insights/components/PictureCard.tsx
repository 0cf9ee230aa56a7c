import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import { describePicture, pictureCycles } from "@/domain/cyclePicture";
import { usePeriods } from "@/hooks/diary/periods";
import { useToday } from "@/store/clock";
import { useTypicalLengths } from "@/store/preferences";

import { CycleLegend } from "./CycleLegend";
import { CycleRows } from "./CycleRows";

export const PictureCard = () => {
  const periods = usePeriods();
  const typical = useTypicalLengths();
  const today = useToday();
  const picture = typical && pictureCycles(periods, typical, today);
  if (!picture) return null;
  return (
    <Card title="Cycle by cycle" testID="cycle-picture">
      <CycleRows picture={picture} />
      <CycleLegend />
      <Note>{describePicture(picture)}</Note>
    </Card>
  );
};
