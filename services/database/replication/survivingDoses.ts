import type { Transaction } from "@/services/database/DiaryDatabase";
import { attackIdOf, dropRows, putRows, restamped, selectRows } from "@/services/database/rows";
import { IN_LIST } from "@/services/database/sql";

import { unfetched, type Pulled } from "./pull";
import { setAside } from "./setAside";

// An attack that outlives a delete keeps its doses, whichever of the two devices syncs first.

/** On the device that edited. `deletes` holds the stamp of each tombstone that an attack outranked. */
export const raiseDoses = async (transaction: Transaction, deletes: Map<string, number>) => {
  if (deletes.size === 0) return;
  const ids = JSON.stringify([...deletes.keys()]);
  const doses = await selectRows(transaction.sql, `attack_id ${IN_LIST}`, [ids]);
  // A third device may have tidied the dose away as an orphan, 1 ms above its stamp.
  const raised = doses.map((dose) =>
    restamped(dose, Math.max(deletes.get(attackIdOf(dose)!)!, dose.updatedAt + 1) + 1),
  );
  await putRows(transaction, raised);
};

/**
 * On the device that deleted. The unsent tombstones of the doses are taken back, and those doses
 * that the pull does not bring are fetched again. Returns whether there are any of those.
 */
export const recallDoses = async (
  transaction: Transaction,
  attackIds: ReadonlySet<string>,
  arriving: readonly Pulled[],
) => {
  if (attackIds.size === 0) return false;
  const tombstones = await selectRows(transaction.sql, "queued = 1 AND deleted_with IS NOT NULL");
  const recalled = tombstones.filter(({ deletedWith }) => attackIds.has(deletedWith!));
  if (recalled.length === 0) return false;
  await dropRows(transaction, recalled);
  const arrivingIds = new Set(arriving.map(({ id }) => id));
  const missing = recalled.filter(({ id }) => !arrivingIds.has(id));
  await setAside(
    transaction,
    missing.map(({ id, kind }) => unfetched(id, kind)),
  );
  return missing.length > 0;
};
