import { nameProblems } from "@/domain/problems";
import type { TagFields } from "@/domain/records";
import { type TagKind, listTags, tagKey, type ListedTag } from "@/domain/tags";
import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { Refusal } from "@/utils/Refusal";

import { createRecord, editRecords } from "./edits";
import { readTags } from "./queries";

/** The tag that has this name already. A name that shows nothing is refused. */
const findEnteredName = async ({ sql }: Transaction, kind: TagKind, name: string) => {
  const problem = nameProblems({ name }).name;
  if (problem) throw new Refusal(problem);
  return listTags(await readTags(sql)).byKey.get(tagKey(kind, name));
};

const writeToAll = (transaction: Transaction, { ids }: ListedTag, changes: Partial<TagFields>) =>
  editRecords(transaction, ids, (editor) => ids.forEach((id) => editor.write("tag", id, changes)));

/** Returns the tag's id. A name that is on the list already is used, and restored if archived. */
export const addTag = (database: DiaryDatabase, kind: TagKind, name: string) =>
  database.write(async (transaction) => {
    const existing = await findEnteredName(transaction, kind, name);
    if (!existing) return createRecord(transaction, "tag", { kind, name, archived: false });
    await writeToAll(transaction, existing, { archived: false });
    return existing.id;
  });

/** Both the name and `archived` are written, or neither. */
const editTag = (database: DiaryDatabase, tag: ListedTag, name: string, archived?: boolean) =>
  database.write(async (transaction) => {
    if (name !== tag.name) {
      const existing = await findEnteredName(transaction, tag.kind, name);
      if (existing && !existing.ids.includes(tag.id)) {
        throw new Refusal("That name is on this list already.");
      }
      await writeToAll(transaction, tag, { name });
    }
    if (archived !== undefined) await writeToAll(transaction, tag, { archived });
  });

export const renameTag = (database: DiaryDatabase, tag: ListedTag, name: string) =>
  editTag(database, tag, name);

export const setTagArchived = (
  database: DiaryDatabase,
  tag: ListedTag,
  archived: boolean,
  name = tag.name,
) => editTag(database, tag, name, archived);
