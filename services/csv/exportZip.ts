import JSZip from "jszip";
import Papa from "papaparse";

import type { Diary, RecordKind } from "@/domain/records";
import { listTags, medicationName, tagNames } from "@/domain/tags";

import { CSV_FILES, LIST_SEPARATOR, guardFormulas, type Column } from "./format";

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = "\ufeff";

type Cells<Kind extends RecordKind> = Record<Column<Kind>, string | number | boolean | null> & {
  updatedAt: number;
};

const addFile = <Kind extends RecordKind>(zip: JSZip, kind: Kind, rows: Cells<Kind>[]) => {
  const columns: readonly Column<Kind>[] = CSV_FILES[kind].columns;
  const lines = rows.map((row) =>
    columns.map((column) =>
      column === "updatedAt"
        ? new Date(row.updatedAt).toISOString()
        : guardFormulas(String(row[column] ?? "")),
    ),
  );
  zip.file(CSV_FILES[kind].name, `${BYTE_ORDER_MARK}${Papa.unparse([columns, ...lines])}\r\n`);
};

export const exportZip = (diary: Diary) => {
  const tags = listTags(diary.tags);
  const names = (ids: string[]) => tagNames(ids, tags).join(LIST_SEPARATOR);
  const zip = new JSZip();
  addFile(
    zip,
    "attack",
    diary.attacks.map((attack) => ({
      ...attack,
      symptoms: names(attack.symptomIds),
      triggers: names(attack.triggerIds),
    })),
  );
  addFile(
    zip,
    "dose",
    diary.doses.map((dose) => ({ ...dose, medication: medicationName(dose.medicationId, tags) })),
  );
  addFile(zip, "period", diary.periods);
  addFile(zip, "tag", diary.tags);
  return zip.generateAsync({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
  });
};
