import type { DosePair } from "@/domain/doses";
import { selectObjects, type Sql } from "@/services/database/sql";

import { live } from "./queries";

// The three columns of the index `dose_pairs`, in its order.
const MEDICINE = "data ->> 'medicationId'";
const AMOUNT = "data ->> 'dose'";
const TIME = "unixepoch(data ->> 'takenAt')";

const lastInIndex = (where: string) => `(
  SELECT rowid FROM records INDEXED BY dose_pairs
  WHERE ${live("dose")} AND ${where}
  ORDER BY ${MEDICINE} DESC, ${AMOUNT} DESC, ${TIME} DESC LIMIT 1)`;

/**
 * Hops backwards through the index, from one pair's latest dose to the next one's. GROUP BY would
 * visit every dose ever taken, at each launch and each new dose.
 */
const LATEST_OF_EACH_PAIR = `WITH RECURSIVE latest (place) AS (
    SELECT ${lastInIndex("true")}
    UNION ALL
    SELECT coalesce(
      ${lastInIndex(`${MEDICINE} = found.${MEDICINE} AND ${AMOUNT} < found.${AMOUNT}`)},
      ${lastInIndex(`${MEDICINE} < found.${MEDICINE}`)})
    FROM latest JOIN records AS found ON found.rowid = place)
  SELECT place FROM latest`;

/** Each medicine with each amount of it that was ever taken, the most recent first. */
export const readDosePairs = (sql: Sql) =>
  selectObjects<DosePair>(
    sql,
    { medicationId: MEDICINE, dose: AMOUNT },
    `records WHERE rowid IN (${LATEST_OF_EACH_PAIR}) ORDER BY ${TIME} DESC, ${MEDICINE}, ${AMOUNT}`,
  );
