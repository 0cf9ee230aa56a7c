import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { dateOf, dayOf } from "@/domain/days";
import { currentTime } from "@/store/clock";
import { onboard, see, storedRecords, tapId } from "@/testing/jest/phone";

test("a period starts and ends from Today", async () => {
  const today = dateOf(dayOf(currentTime()));
  await onboard();
  await tapId("log-period");
  expect(screen.getByTestId("save-period")).toBeDisabled();
  await tapId("period-today");
  await see("Your period started today");
  expect(storedRecords("period")).toEqual([{ startDate: today, endDate: null }]);

  await tapId("log-period");
  await see("Ended today");
  await tapId("period-today");
  await see("Your period ended today");
  expect(storedRecords("period")).toEqual([{ startDate: today, endDate: today }]);

  await tapId(`week-${today}`);
  await see("Period, day 1");
});
