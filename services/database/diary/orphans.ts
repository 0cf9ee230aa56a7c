import type { Transaction } from "@/services/database/DiaryDatabase";
import { attackIdOf, putRows, selectRows, tombstoneOf } from "@/services/database/rows";

/** A delete made here outranks the version that was set aside, unless that has yet to be fetched. */
const MAY_BE_LIVE = `SELECT id FROM set_aside WHERE cause = 'unfetched'
  OR NOT EXISTS (SELECT 1 FROM records AS own WHERE own.id = set_aside.id AND own.data IS NULL)`;

/** Tombstones each dose that has no live attack. Those of an unreadable attack are left alone. */
export const deleteOrphanDoses = async (transaction: Transaction) => {
  const orphans = await selectRows(
    transaction.sql,
    `attack_id IS NOT NULL AND attack_id NOT IN (${MAY_BE_LIVE}) AND NOT EXISTS (
       SELECT 1 FROM records AS attack WHERE attack.id = records.attack_id AND attack.data IS NOT NULL)`,
  );
  // The least stamp that will do: tidying up must never outrank something that a person did.
  await putRows(
    transaction,
    orphans.map((dose) => ({ ...tombstoneOf(dose, 0), deletedWith: attackIdOf(dose) })),
  );
};
