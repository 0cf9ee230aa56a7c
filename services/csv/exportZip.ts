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
import { batches } from "@/utils/batches";
import { yieldToScreen } from "@/utils/yieldToScreen";

import { CSV_FILES, LIST_SEPARATOR, guardFormulas, type Column } from "./format";
import { paceZipStream } from "./paceZipStream";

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

const ROWS_PER_STEP = 250;
const ZIPPED_BYTES_PER_STEP = 16 * 1024;
const LINE_END = "\r\n";
/** The share of the work that goes into writing the text. The rest is zipping. */
const TEXT_SHARE = 0.4;

const csvOf = async <Kind extends RecordKind>(
  kind: Kind,
  diary: Diary,
  tags: TagList,
  onRows: (count: number) => void,
) => {
  const columns: readonly Column<Kind>[] = CSV_FILES[kind].columns;
  let text = BYTE_ORDER_MARK + columns.join() + LINE_END;
  for (const batch of batches(recordsOf(diary, kind), ROWS_PER_STEP)) {
    const lines = batch.map((record) => {
      const cells = CELL_WRITERS[kind](record, tags);
      return columns.map((column) =>
        column === "updatedAt"
          ? new Date(cells.updatedAt).toISOString()
          : guardFormulas(String(cells[column] ?? "")),
      );
    });
    text += Papa.unparse(lines, { newline: LINE_END }) + LINE_END;
    onRows(batch.length);
    await yieldToScreen();
  }
  // JSZip would encode the text in pieces, and spoil an emoji that lies across two of them.
  return new TextEncoder().encode(text);
};

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** JSZip's percentage counts every file alike, however small. */
const shareOfBytes = (sizes: number[], percent: number) => {
  const filesDone = (percent / 100) * sizes.length;
  const done = sizes.map((size, index) => size * Math.min(1, Math.max(0, filesDone - index)));
  return sum(done) / sum(sizes);
};

/** `onProgress` is told the share of the work that is done, from 0 to 1. */
export const exportZip = async (diary: Diary, onProgress?: (share: number) => void) => {
  const tags = listTags(diary.tags);
  const zip = new JSZip();
  const rows = sum(Object.values(diary).map(({ length }) => length));
  let rowsDone = 0;
  const sizes: number[] = [];
  for (const kind of RECORD_KINDS) {
    const bytes = await csvOf(kind, diary, tags, (count) =>
      onProgress?.((TEXT_SHARE * (rowsDone += count)) / rows),
    );
    zip.file(CSV_FILES[kind].name, bytes);
    sizes.push(bytes.length);
  }

  const stream = zip.generateInternalStream({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
    // Otherwise JSZip hands over nothing, and so cannot be paused, until a whole file is zipped.
    streamFiles: true,
  });
  paceZipStream(stream, ZIPPED_BYTES_PER_STEP);
  return stream.accumulate(({ percent }) =>
    onProgress?.(TEXT_SHARE + (1 - TEXT_SHARE) * shareOfBytes(sizes, percent)),
  );
};
