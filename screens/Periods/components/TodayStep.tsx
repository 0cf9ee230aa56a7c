import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { savePeriodOrAsk } from "@/components/diary/savePeriodOrAsk";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { Problem } from "@/components/ui/Problem";
import type { Day } from "@/domain/days";
import { periodStepOn, type PeriodEntry } from "@/domain/periodEntry";
import type { PeriodSpan } from "@/domain/periods";
import { describeDay } from "@/domain/wording";
import { currentPeriods, usePeriods } from "@/hooks/diary/periods";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/store/clock";
import { TARGET_SIZE, themedStyles } from "@/theme/look";

type Props = { disabled: boolean };

const describeStep = (step: PeriodEntry | null, today: Day) => {
  const date = describeDay(today, "ddd D MMM");
  if (!step) return ["Your period ended today", date];
  if (!step.edited) return ["Has your period started?", `Today is ${date}`];
  const { start } = step.edited;
  return [
    "Has your period ended?",
    `It began ${start === today ? "today" : describeDay(start, "ddd D MMM")}`,
  ];
};

/**
 * Starts or ends a period today in one tap, and goes back. A second tap stores nothing: the button
 * lies where the screens behind it have their tab bar, and its question where the period
 * editor has Save.
 */
export const TodayStep = ({ disabled }: Props) => {
  const { goBack } = useNavigation();
  const today = useToday();
  const styles = useStyles();
  const periods = usePeriods();
  const step = periodStepOn(today, periods);
  const [question, detail] = describeStep(step, today);
  // "Started today" becomes "Ended today" once it is saved, which must not be one more tap away.
  const [savedPeriods, setSavedPeriods] = useState<PeriodSpan[]>();
  const { run, problem } = useAction();

  const onSaved = (_: unknown, wasAsked: boolean) => {
    setSavedPeriods(currentPeriods());
    // A dialog's button could lie over one on Today that stores something, so then the screen stays.
    if (!wasAsked) goBack();
  };

  return (
    <>
      <View style={styles.question}>
        <AppText type="heading" role="heading" centered>
          {question}
        </AppText>
        <Note style={styles.detail}>{detail}</Note>
        <Problem message={problem} />
      </View>
      {step && (
        <Button
          label={step.edited ? "Ended today" : "Started today"}
          disabled={disabled || periods === savedPeriods}
          testID="period-today"
          onPress={() => run(() => savePeriodOrAsk(step, { onSaved }))}
        />
      )}
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  question: {
    minHeight: TARGET_SIZE,
    marginTop: -8,
    marginHorizontal: -16,
    paddingTop: 14,
    paddingBottom: 6,
    paddingHorizontal: 16,
    gap: 2,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  detail: { textAlign: "center" },
}));
