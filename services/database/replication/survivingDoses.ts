import type { Transaction } from "@/services/database/DiaryDatabase";
import {
  attackIdOf,
  dropRows,
  putRows,
  restamped,
  rowsWithIds,
  selectRows,
  type Row,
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
 * An unsent tombstone does not know its attack if it came by a pull, or if Delete all took the dose
 * unread. It learns that when the live dose arrives, provided that the two were deleted together.
 */
export const linkDosesToAttacks = async (transaction: Transaction, arriving: readonly Pulled[]) => {
  const attackIds = new Map(
    arriving.filter(attackIdOf).map((dose) => [dose.id, attackIdOf(dose)!]),
  );
  if (attackIds.size === 0) return;
  const { sql } = transaction;
  const unlinked = await selectRows(sql, "queued = 1 AND +data IS NULL AND deleted_with IS NULL");
  const linked = unlinked
    .filter(({ id }) => attackIds.has(id))
    .map((tombstone) => ({ ...tombstone, deletedWith: attackIds.get(tombstone.id)! }));
  if (linked.length === 0) return;
  const attacks = await rowsWithIds(
    sql,
    linked.map(({ deletedWith }) => deletedWith),
  );
  await putRows(
    transaction,
    linked.filter((dose) => wentTogether(dose, attacks.get(dose.deletedWith))),
  );
};

/** An attack shares its tombstone's stamp with the doses that it could read. */
const wentTogether = (dose: Row, attack: Row | undefined) =>
  !attack?.data && (dose.kind === UNKNOWN_KIND || dose.updatedAt === attack?.updatedAt);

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
