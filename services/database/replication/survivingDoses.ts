import type { Transaction } from "@/services/database/DiaryDatabase";
import {
  attackIdOf,
  dropRows,
  putRows,
  restamped,
  rowsWithIds,
  selectRows,
} from "@/services/database/rows";
import { IN_LIST } from "@/services/database/sql";

import { UNKNOWN_KIND, unfetched, type Pulled } from "./pull";
import { setAside } from "./setAside";

// An attack that outlives a delete keeps its doses, whichever of the two devices syncs first.

/**
 * On the device that edited. `deletes` holds the stamp of each tombstone that an attack outranked.
 * With `only`, any other dose is left as it is.
 */
export const raiseDoses = async (
  transaction: Transaction,
  deletes: Map<string, number>,
  only?: ReadonlySet<string>,
) => {
  if (deletes.size === 0) return;
  const ids = JSON.stringify([...deletes.keys()]);
  const held = await selectRows(transaction.sql, `attack_id ${IN_LIST}`, [ids]);
  const doses = held.filter(({ id }) => !only || only.has(id));
  // A third device may have tidied the dose away as an orphan, 1 ms above its stamp.
  const raised = doses.map((dose) =>
    restamped(dose, Math.max(deletes.get(attackIdOf(dose)!)!, dose.updatedAt + 1) + 1),
  );
  await putRows(transaction, raised);
};

/**
 * Delete all also takes doses that could not be read. Once such a dose arrives, its tombstone
 * learns which attack it went with, unless that attack is live: she may have imported it anew.
 */
export const linkUnreadDoses = async (transaction: Transaction, arriving: readonly Pulled[]) => {
  if (arriving.length === 0) return;
  const { sql } = transaction;
  for (const tombstone of await selectRows(sql, "queued = 1 AND +kind = ?", [UNKNOWN_KIND])) {
    const dose = arriving.find(({ id }) => id === tombstone.id);
    const attackId = dose && attackIdOf(dose);
    if (!attackId || (await rowsWithIds(sql, [attackId])).get(attackId)?.data) continue;
    await putRows(transaction, [{ ...tombstone, deletedWith: attackId }]);
  }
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
    missing.map(({ id }) => unfetched(id)),
  );
  return missing.length > 0;
};
