import { demand, type Fact, type Fields } from "./facts";
import type { Ledger } from "./Ledger";

const WEEK_MS = 7 * 86_400_000;
const SPAN = ["startAt", "endAt", "startDate", "endDate"];

/** The things that a person can set one by one. Each member of a list is one. */
const settingsOf = (fields: Fields): Fields =>
  Object.fromEntries(
    Object.entries(fields).flatMap(([field, value]) =>
      Array.isArray(value) ? value.map((member) => [`${field} ${member}`, true]) : [[field, value]],
    ),
  );

const isPossible = (fields: Fields) => {
  const [start, end] = [fields.startAt ?? fields.startDate, fields.endAt ?? fields.endDate];
  const length = Date.parse(String(end)) - Date.parse(String(start));
  return !end || (length >= 0 && (!fields.endAt || length <= WEEK_MS));
};

export type Meeting = {
  began: Fields;
  mine: Fact;
  theirs: Fact;
  result: Fact;
  /** Whose value wins a clash. Unknown where sync itself has just raised a stamp. */
  later: "mine" | "theirs" | null;
};

/**
 * Every value that either person set must be in the result, unless a later write of that field has
 * replaced it. Returns those that were replaced, which must stand in a notice.
 */
export const judgeIntent = (ledger: Ledger, meeting: Meeting) => {
  const began = settingsOf(meeting.began);
  const [mine, theirs, result] = [meeting.mine, meeting.theirs, meeting.result].map(({ fields }) =>
    settingsOf(fields!),
  ) as [Fields, Fields, Fields];
  const names = Object.keys({ ...began, ...mine, ...theirs, ...result });
  const setBy = (side: Fields) => names.filter((name) => side[name] !== began[name]);
  const [myNames, theirNames] = [setBy(mine), setBy(theirs)];

  const resultIfWon = (winner: Fields, loser: Fields) => {
    const wanted = { ...began };
    for (const side of [loser, winner]) for (const name of setBy(side)) wanted[name] = side[name];
    const isClash = !isPossible(wanted);
    if (isClash) for (const name of SPAN) wanted[name] = winner[name];
    const lost = setBy(loser).filter((name) => loser[name] !== wanted[name]);
    const fits = names.every((name) => result[name] === wanted[name]);
    return { fits, isClash, lost: lost.map((field) => ({ field, value: loser[field] })) };
  };
  const outcome = [
    meeting.later !== "theirs" && resultIfWon(mine, theirs),
    meeting.later !== "mine" && resultIfWon(theirs, mine),
  ].find((each) => each && each.fits);
  demand(outcome, "a merge lost an edit", meeting);

  const isMember = (name: string) => name.includes(" ");
  if (outcome.isClash) ledger.reached.add("changes invalid together");
  else if (outcome.lost.length > 0) ledger.reached.add("one field changed on both");
  else if (myNames.length * theirNames.length > 0) ledger.reached.add("both devices' fields kept");
  if (myNames.some(isMember) && theirNames.some(isMember)) {
    ledger.reached.add("a list merged as a set");
  }
  return outcome.lost;
};
