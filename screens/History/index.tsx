import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

import { MonthBar } from "@/components/diary/MonthBar";
import { Page } from "@/components/ui/Page";
import { dayOf, includesDay, monthOf, rangeOfMonths } from "@/domain/days";
import { attacksTouching } from "@/domain/statistics";
import { useMonthOfAttacks } from "@/hooks/diary/calendar";
import { useChosenMonth } from "@/hooks/useChosenMonth";
import { useNow } from "@/store/clock";
import type { TabRoutes } from "@/types/routes";

import { Calendar } from "./components/Calendar";
import { CalendarLegend } from "./components/CalendarLegend";
import { DayList } from "./components/DayList";

const SWIPE_DISTANCE = 48;

type Props = BottomTabScreenProps<TabRoutes, "History">;

/** In the preview the date comes from the address, where anything can be typed. */
const dayAskedFor = (params: TabRoutes["History"]) => {
  const day = dayOf(params?.date ?? "");
  return Number.isInteger(day) ? day : null;
};

export const History = ({ route }: Props) => {
  const now = useNow();
  const today = dayOf(now);
  const visit = route.params;
  const askedDay = dayAskedFor(visit);
  const { month, step } = useChosenMonth(visit, monthOf(askedDay ?? today));
  const [wantedDay, setWantedDay] = useState(askedDay);
  const [lastVisit, setLastVisit] = useState(visit);
  if (lastVisit !== visit) {
    setLastVisit(visit);
    setWantedDay(askedDay);
  }
  const shown = useMonthOfAttacks(month);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && Math.abs(translationX) > SWIPE_DISTANCE) step(translationX < 0 ? 1 : -1);
    });

  // The month turns with its attacks, so a grid never shows another month's dots.
  const shownMonth = shown?.month ?? month;
  const range = rangeOfMonths(shownMonth);
  const chosenDay =
    [wantedDay ?? today, today].find((day) => includesDay(range, day)) ?? range.from;

  return (
    <GestureHandlerRootView>
      <Page
        header={<MonthBar month={shownMonth} onStep={step} />}
        lead={
          <GestureDetector gesture={swipe} touchAction="pan-y">
            <View collapsable={false}>
              {shown && (
                <Calendar
                  month={range}
                  attacks={shown.attacks}
                  chosenDay={chosenDay}
                  onChoose={setWantedDay}
                />
              )}
              <CalendarLegend />
            </View>
          </GestureDetector>
        }
      >
        {shown && (
          <DayList
            day={chosenDay}
            attacks={attacksTouching(shown.attacks, { from: chosenDay, to: chosenDay }, now)}
            doses={shown.doses}
          />
        )}
      </Page>
    </GestureHandlerRootView>
  );
};
