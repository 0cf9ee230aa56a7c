import JSZip from "jszip";
import Papa from "papaparse";

import {
  RECORD_KINDS,
  recordsOf,
  type Diary,
  type RecordKind,
  type Stored,
} from "@/domain/records";
import { listTags, medicationName, tagNames, type TagList } from "@/domain/tags";

import { CSV_FILES, LIST_SEPARATOR, guardFormulas, type Column } from "./format";

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = "\ufeff";

type Cells<Kind extends RecordKind> = Record<Column<Kind>, string | number | boolean | null> & {
  updatedAt: number;
};

type CellWriters = { [Kind in RecordKind]: (record: Stored<Kind>, tags: TagList) => Cells<Kind> };

const CELL_WRITERS: CellWriters = {
  tag: (tag) => tag,
  attack: (attack, tags) => ({
    ...attack,
    symptoms: tagNames(attack.symptomIds, tags).join(LIST_SEPARATOR),
    triggers: tagNames(attack.triggerIds, tags).join(LIST_SEPARATOR),
  }),
  dose: (dose, tags) => ({ ...dose, medication: medicationName(dose.medicationId, tags) }),
  period: (period) => period,
};

const addFile = <Kind extends RecordKind>(zip: JSZip, kind: Kind, diary: Diary, tags: TagList) => {
  const columns: readonly Column<Kind>[] = CSV_FILES[kind].columns;
  const lines = recordsOf(diary, kind).map((record) => {
    const cells = CELL_WRITERS[kind](record, tags);
    return columns.map((column) =>
      column === "updatedAt"
        ? new Date(cells.updatedAt).toISOString()
        : guardFormulas(String(cells[column] ?? "")),
    );
  });
  zip.file(CSV_FILES[kind].name, `${BYTE_ORDER_MARK}${Papa.unparse([columns, ...lines])}\r\n`);
};

export const exportZip = (diary: Diary) => {
  const tags = listTags(diary.tags);
  const zip = new JSZip();
  for (const kind of RECORD_KINDS) addFile(zip, kind, diary, tags);
  return zip.generateAsync({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
  });
};
