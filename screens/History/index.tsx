import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { MonthBar } from "@/components/diary/MonthBar";
import { Page } from "@/components/ui/Page";
import { dayOf, includesDay, monthOf, rangeOfMonths, type Day } from "@/domain/days";
import { attacksTouching } from "@/domain/statistics";
import { useAttacksNear } from "@/hooks/diary/calendar";
import { useChosenMonth } from "@/hooks/useChosenMonth";
import { useNow } from "@/store/clock";
import type { TabRoutes } from "@/types/routes";

import { Calendar } from "./components/Calendar";
import { DayList } from "./components/DayList";
import { Legend } from "./components/Legend";

const SWIPE_DISTANCE = 48;

type Props = BottomTabScreenProps<TabRoutes, "History">;

export const History = ({ route }: Props) => {
  const now = useNow();
  const today = dayOf(now);
  const { month, step } = useChosenMonth(route.params);
  const [tappedDay, setTappedDay] = useState<Day | null>(null);
  const shown = useAttacksNear(rangeOfMonths(month));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-20, 20])
        .failOffsetY([-20, 20])
        .onEnd(({ translationX }, isComplete) => {
          if (isComplete && Math.abs(translationX) > SWIPE_DISTANCE)
            step(translationX < 0 ? 1 : -1);
        }),
    [step],
  );

  // The month turns with its attacks, so a grid never shows another month's dots.
  const shownMonth = shown ? monthOf(shown.range.from) : month;
  const range = rangeOfMonths(shownMonth);
  const chosenDay =
    [tappedDay, today].find((day) => day !== null && includesDay(range, day)) ?? range.from;

  return (
    <Page
      header={<MonthBar month={shownMonth} onStep={step} />}
      lead={
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false}>
            {shown && (
              <Calendar
                month={shownMonth}
                attacks={shown.attacks}
                now={now}
                chosenDay={chosenDay}
                onChoose={setTappedDay}
              />
            )}
            <Legend />
          </View>
        </GestureDetector>
      }
    >
      {shown && (
        <DayList
          day={chosenDay}
          attacks={attacksTouching(shown.attacks, { from: chosenDay, to: chosenDay }, now)}
        />
      )}
    </Page>
  );
};
