import { useNavigation } from "@react-navigation/native";

import { SeverityDot } from "@/components/diary/SeverityDot";
import { AppText } from "@/components/ui/AppText";
import { TileCard } from "@/components/ui/TileCard";
import { bandOf } from "@/domain/attacks";
import type { Day } from "@/domain/days";
import { medicationName, tagNames } from "@/domain/tags";
import { describeLength, describeMomentFrom } from "@/domain/wording";
import { useOpenAttacks } from "@/hooks/diary/attacks";
import type { AttackWithMedicines } from "@/hooks/diary/calendar";
import { useTags } from "@/hooks/diary/tags";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { groupBy } from "@/utils/groupBy";

type Props = { day: Day; attack: AttackWithMedicines };

export const AttackRow = ({ day, attack }: Props) => {
  const { navigate } = useNavigation();
  const { uses24Hours } = useDeviceCalendar();
  const { ongoing } = useOpenAttacks();
  const tags = useTags();

  const start = describeMomentFrom(day, attack.startAt, uses24Hours);
  const length = attack.id === ongoing?.id ? "ongoing" : describeLength(attack);
  const medicines = [...groupBy(attack.medicationIds, (id) => medicationName(id, tags))]
    .map(([name, taken]) => (taken.length > 1 ? `${name}\u00a0×${taken.length}` : name))
    .join(", ");
  const symptoms = tagNames(attack.symptomIds, tags).join(", ");

  return (
    <TileCard
      tile={<SeverityDot band={bandOf(attack.severity)} />}
      title={`Severity ${attack.severity}`}
      detail={[start, length].filter(Boolean).join(" · ")}
      testID="day-attack"
      onPress={() => navigate("Attack", { id: attack.id })}
    >
      {medicines !== "" && <AppText type="small">Took {medicines}</AppText>}
      {symptoms !== "" && <AppText type="small">With {symptoms}</AppText>}
    </TileCard>
  );
};
