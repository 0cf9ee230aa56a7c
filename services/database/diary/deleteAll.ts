import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { putRows, tombstoneOf } from "@/services/database/rows";

/**
 * Tombstones every record, those that this release cannot read among them. The queue, token and
 * binding stay, so that the deletion reaches iCloud and nothing comes back from it.
 */
export const deleteAll = async (database: DiaryDatabase) => {
  await database.write(async (transaction) => {
    const records = await transaction.sql.getAllAsync<{
      id: string;
      kind: string;
      updatedAt: number;
    }>(
      `SELECT id, kind, max(updated_at) AS updatedAt FROM (
         SELECT id, kind, updated_at FROM records
         WHERE data IS NOT NULL OR id IN (SELECT id FROM set_aside)
         UNION ALL SELECT id, kind, updated_at FROM set_aside
       ) GROUP BY id`,
      [],
    );
    const now = transaction.now();
    await putRows(
      transaction,
      records.map((record) => tombstoneOf(record, now)),
    );
    await transaction.sql.execAsync("DELETE FROM set_aside");
  });
  await database.compact();
};
