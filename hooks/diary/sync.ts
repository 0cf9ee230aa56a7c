import { RECORD_KINDS } from "@/domain/records";
import { deleteAll as deleteAllIn, type Reach } from "@/services/database/diary/deleteAll";
import { deleteFilesSetAside } from "@/services/database/openOnDevice";
import { readBinding } from "@/services/database/replication/binding";
import { readBacklog } from "@/services/database/replication/outbox";
import * as replaced from "@/services/database/replication/replacedEdits";
import { whenIdle } from "@/utils/whenIdle";

import { onDiary } from "./onDiary";
import { useDiaryQuery } from "./useDiaryQuery";

export type { ReplacedEdit } from "@/services/database/replication/replacedEdits";

const BACKLOG_TOPICS = [...RECORD_KINDS, "queue", "setAside"] as const;
/** A replaced edit is shown beside its record, and goes with it. */
const REPLACED_TOPICS = [...RECORD_KINDS, "replaced"] as const;

export const useBacklog = () => useDiaryQuery(readBacklog, BACKLOG_TOPICS);
/** There is rarely one, so no launch or tap waits for the answer. */
export const useReplacedEdits = () =>
  useDiaryQuery(replaced.readReplacedEdits, REPLACED_TOPICS, whenIdle) ?? [];

export const restoreReplacedEdit = onDiary(replaced.restoreReplacedEdit);
export const dismissReplacedEdit = onDiary(replaced.dismissReplacedEdit);
export const hasEverSynced = onDiary(
  async (database) => (await database.read(readBinding)) !== null,
);
export const deleteAll = onDiary(async (database, reach: Reach) => {
  await deleteFilesSetAside();
  await deleteAllIn(database, reach);
});
