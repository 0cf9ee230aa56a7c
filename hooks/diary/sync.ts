import { deleteAll as deleteAllIn, type Reach } from "@/services/database/diary/deleteAll";
import { deleteFilesSetAside } from "@/services/database/openOnDevice";
import { readBinding } from "@/services/database/replication/binding";
import { readBacklog } from "@/services/database/replication/outbox";
import * as replaced from "@/services/database/replication/replacedEdits";
import { whenIdle } from "@/utils/whenIdle";

import { onDiary } from "./onDiary";
import { useDiaryQuery } from "./useDiaryQuery";

export type { ReplacedEdit } from "@/services/database/replication/replacedEdits";

export const useBacklog = () => useDiaryQuery(readBacklog, "any");
/** There is rarely one, so no launch or tap waits for the answer. */
export const useReplacedEdits = () =>
  useDiaryQuery(replaced.readReplacedEdits, "any", whenIdle) ?? [];

export const restoreReplacedEdit = onDiary(replaced.restoreReplacedEdit);
export const dismissReplacedEdit = onDiary(replaced.dismissReplacedEdit);
export const hasEverSynced = onDiary(
  async (database) => (await database.read(readBinding)) !== null,
);
export const deleteAll = onDiary(async (database, reach: Reach) => {
  await deleteFilesSetAside();
  await deleteAllIn(database, reach);
});
