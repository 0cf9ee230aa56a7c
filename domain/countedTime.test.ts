import { expect, test } from "@jest/globals";

import { seededRandom } from "@/testing/random";

import { DAY_MS, HOUR_MS, dayOf, rangeOfMonths, monthOf } from "./days";
import { at, attack } from "./examples.test.support";
import { severityByDay, statisticsFor } from "./statistics";

const NOW = at("04-21 12:00");
const NOW_HOUR = Date.parse(NOW) / HOUR_MS;
const timeOf = (hour) => `${new Date(hour * HOUR_MS).toISOString().slice(0, 19)}+00:00`;
const dayOfHour = (hour) => Math.floor((hour * HOUR_MS) / DAY_MS);

/** A diary in whole hours, with every hour and day that was entered or is ongoing, one by one. */
const randomDiary = (random) => {
  const [attacks, hours, days] = [[], new Set(), new Set()];
  for (let count = random.between(1, 8); count > 0; count--) {
    const start = NOW_HOUR - random.between(0, random.pick([200, 1500]));
    const end = random.chance(0.5) ? null : Math.min(NOW_HOUR, start + random.between(0, 168));
    attacks.push(attack(timeOf(start), end && timeOf(end)));
    days.add(dayOfHour(start));
    const last = end ?? (NOW_HOUR - start <= 168 ? NOW_HOUR : start);
    for (let hour = start; hour < last; hour++) {
      hours.add(hour);
      days.add(dayOfHour(hour));
    }
  }
  return { attacks, hours: [...hours], days: [...days] };
};

test("the figures hold exactly the days and hours that were entered or are ongoing", () => {
  for (let seed = 1; seed <= 400; seed++) {
    const { attacks, hours, days } = randomDiary(seededRandom(seed));
    for (const monthsAgo of [0, 1, 2]) {
      const range = rangeOfMonths(monthOf(dayOf(NOW)) - monthsAgo);
      const isInside = (day) => range.from <= day && day <= range.to;
      const figures = statisticsFor({ attacks, doses: [] }, range, NOW);
      expect({
        seed,
        dots: [...severityByDay(attacks, range, NOW).keys()].sort(),
        days: figures.attackDays,
        hours: figures.hours,
      }).toEqual({
        seed,
        dots: days.filter(isInside).sort(),
        days: days.filter(isInside).length,
        hours: hours.map(dayOfHour).filter(isInside).length,
      });
    }
  }
});
