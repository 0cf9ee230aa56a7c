import { expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";

import { dateOf, dayOf } from "@/domain/days";
import { currentTime } from "@/store/clock";
import { onboard, see, storedRecords, tap, tapId } from "@/testing/jest/phone";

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

test("an earlier period is set on the date wheels, which fold away once it is saved", async () => {
  await onboard();
  await tapId("log-period");
  await tap("First day: Not set");
  fireEvent(screen.getByTestId("date-wheels"), "valueChange", {}, new Date(2026, 0, 5, 12));
  await tapId("save-period");
  await see("Saved: from 5 Jan 2026");
  expect(screen.queryByTestId("date-wheels")).toBeNull();
  await tapId("save-period");
  expect(storedRecords("period")).toEqual([{ startDate: "2026-01-05", endDate: null }]);
});
