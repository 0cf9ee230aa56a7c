import { useNavigation } from "@react-navigation/native";

import { SeverityDot } from "@/components/diary/SeverityDot";
import { AppText } from "@/components/ui/AppText";
import { TileCard } from "@/components/ui/TileCard";
import { bandOf } from "@/domain/attacks";
import type { Day } from "@/domain/days";
import type { Attack, Dose } from "@/domain/records";
import { medicationName, tagNames } from "@/domain/tags";
import { describeLength, describeMomentFrom } from "@/domain/wording";
import { useOngoingId } from "@/hooks/diary/attacks";
import { useTags } from "@/hooks/diary/tags";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { groupBy } from "@/utils/groupBy";

type Props = { day: Day; attack: Attack; doses: Dose[] };

export const AttackRow = ({ day, attack, doses }: Props) => {
  const { navigate } = useNavigation();
  const { uses24Hours } = useDeviceCalendar();
  const isOngoing = useOngoingId() === attack.id;
  const tags = useTags();

  const start = describeMomentFrom(day, attack.startAt, uses24Hours);
  const length = isOngoing ? "ongoing" : describeLength(attack);
  const medicines = [...groupBy(doses, (dose) => medicationName(dose.medicationId, tags))]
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
