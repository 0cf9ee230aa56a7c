import { useNavigation } from "@react-navigation/native";

import { UnendedIcon } from "@/components/ui/icons";
import { Note } from "@/components/ui/Note";
import { TileCard } from "@/components/ui/TileCard";
import { counted, describeMoment } from "@/domain/wording";
import { useOpenAttacks } from "@/hooks/diary/attacks";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";

/** An import can bring dozens. Each one that is answered makes room for the next. */
const UNENDED_SHOWN = 3;

export const UnendedAttacks = () => {
  const { navigate } = useNavigation();
  const { uses24Hours } = useDeviceCalendar();
  const { unended } = useOpenAttacks();
  return (
    <>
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
