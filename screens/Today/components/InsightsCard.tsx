import { useWindowDimensions } from "react-native";

import { InsightsIcon } from "@/components/ui/icons";
import { Note } from "@/components/ui/Note";
import { TileCard } from "@/components/ui/TileCard";
import type { PhaseComparison } from "@/domain/phaseComparison";
import { describeAnswer, progressToAnswer } from "@/domain/phaseWording";
import { useComparisonWhenIdle } from "@/hooks/diary/insights";
import { useTabNavigation } from "@/hooks/useTabNavigation";
import { usePreferences } from "@/store/preferences";
import { CONTENT_WIDTH, LARGE_TEXT_SCALE, useLook } from "@/theme/look";
import { typeStyle } from "@/theme/typeScale";

/** The width of the longest sentence, in multiples of the font's size. */
const SENTENCE_EMS = 24;
/** The points of the screen's width that the card does not leave to its text. */
const CARD_MARGINS = { withTile: 148, withoutTile: 88 };

const describe = (comparison: PhaseComparison) => {
  const answer = describeAnswer(comparison);
  if (comparison.answer !== null) return answer;
  const { lacksCycles, cycles, attacks } = progressToAnswer(comparison);
  return `${answer}: ${lacksCycles ? cycles : attacks}`;
};

/** The sentence arrives after the first frame, so room is kept for the longest. */
const useSentenceHeight = () => {
  const { textScale } = useLook();
  const margins = CARD_MARGINS[textScale < LARGE_TEXT_SCALE ? "withTile" : "withoutTile"];
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH) - margins;
  const { fontSize, lineHeight } = typeStyle("small", textScale);
  return Math.ceil((SENTENCE_EMS * fontSize) / width) * lineHeight;
};

export const InsightsCard = () => {
  const { navigate } = useTabNavigation();
  const tracksCycle = usePreferences(({ cycleTracking }) => cycleTracking);
  const comparison = useComparisonWhenIdle();
  const minHeight = useSentenceHeight();
  return (
    <TileCard icon={InsightsIcon} title="Insights" onPress={() => navigate("Insights")}>
      {tracksCycle && (
        <Note testID="cycle-answer" style={{ minHeight }}>
          {comparison && describe(comparison)}
        </Note>
      )}
    </TileCard>
  );
};
