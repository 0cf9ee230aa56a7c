import type { Transaction } from "@/services/database/DiaryDatabase";
import { attackIdOf, putRows, selectRows, tombstoneOf } from "@/services/database/rows";

/** Tombstones each dose that has no live attack. Those of an unreadable attack are left alone. */
export const deleteOrphanDoses = async (transaction: Transaction) => {
  const orphans = await selectRows(
    transaction.sql,
    `attack_id IS NOT NULL AND attack_id NOT IN (SELECT id FROM set_aside) AND NOT EXISTS (
       SELECT 1 FROM records AS attack WHERE attack.id = records.attack_id AND attack.data IS NOT NULL)`,
  );
  // The least stamp that will do: tidying up must never outrank something that a person did.
  await putRows(
    transaction,
    orphans.map((dose) => ({ ...tombstoneOf(dose, 0), deletedWith: attackIdOf(dose) })),
  );
};
