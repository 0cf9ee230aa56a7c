import type { Transaction } from "@/services/database/DiaryDatabase";
import { nextStamp, putRows, tombstoneOf } from "@/services/database/rows";
import { asBoolean, selectObjects, type SqlValue } from "@/services/database/sql";

type Doomed = {
  id: string;
  kind: string;
  updatedAt: number;
  attackId: string | null;
  hasAttack: boolean;
};

const DOOMED_FIELDS = {
  id: "id",
  kind: "kind",
  // A delete must also outrank a later version that this release could not read.
  updatedAt: "max(updated_at, ifnull((SELECT updated_at FROM set_aside WHERE id = records.id), 0))",
  attackId: "attack_id",
  hasAttack: asBoolean(
    "(SELECT data NOT NULL FROM records AS attack WHERE id = records.attack_id)",
  ),
};

/**
 * Tombstones the live records that `where` picks. An attack and the doses that go with it share one
 * stamp, so that whatever outranks its delete outranks theirs.
 */
export const buryRecords = async (transaction: Transaction, where: string, params: SqlValue[]) => {
  const from = `records WHERE (${where}) AND +data IS NOT NULL`;
  const doomed = await selectObjects<Doomed>(transaction.sql, DOOMED_FIELDS, from, params);
  const ids = new Set(doomed.map(({ id }) => id));
  const ownerOf = ({ attackId, hasAttack }: Doomed) =>
    attackId && (ids.has(attackId) || !hasAttack) ? attackId : null;

  const now = transaction.now();
  const stamps = new Map<string, number>();
  for (const record of doomed) {
    const family = ownerOf(record) ?? record.id;
    stamps.set(family, nextStamp(record, stamps.get(family) ?? now));
  }
  await putRows(
    transaction,
    doomed.map((record) => ({
      ...tombstoneOf(record, stamps.get(ownerOf(record) ?? record.id)!),
      deletedWith: ownerOf(record),
    })),
  );
};
