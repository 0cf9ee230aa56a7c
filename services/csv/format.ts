import type { RecordKind } from "@/domain/records";

export const CSV_FILES = {
  tag: {
    name: "tags.csv",
    columns: ["id", "kind", "name", "archived", "updatedAt"],
    required: ["kind", "name"],
  },
  attack: {
    name: "attacks.csv",
    columns: [
      "id",
      "startAt",
      "endAt",
      "severity",
      "symptoms",
      "triggers",
      "notes",
      "createdAt",
      "updatedAt",
    ],
    required: ["startAt", "severity"],
  },
  dose: {
    name: "medications.csv",
    columns: ["id", "attackId", "medication", "dose", "takenAt", "relief", "updatedAt"],
    required: ["attackId", "medication", "takenAt"],
  },
  period: {
    name: "periods.csv",
    columns: ["id", "startDate", "endDate", "updatedAt"],
    required: ["startDate"],
  },
} as const satisfies Record<RecordKind, unknown>;

export type Column<Kind extends RecordKind = RecordKind> =
  (typeof CSV_FILES)[Kind]["columns"][number];

export const LIST_SEPARATOR = ";";
export const MAX_BYTES = 50 * 1024 * 1024;
export const MAX_ROWS = 200_000;

export const SAVE_AS_CSV = "Open it in your spreadsheet app and save it as CSV UTF-8.";

/**
 * An apostrophe keeps a spreadsheet from running text as a formula. Text that looks guarded already
 * gets one more, so that this can be undone exactly. Where the list separator is a semicolon, a
 * spreadsheet also starts a cell after each of those.
 */
export const guardFormulas = (text: string) => text.replace(/(^|;)(?='*[=+\-@])/g, "$1'");
export const unguardFormulas = (text: string) => text.replace(/(^|;)'(?='*[=+\-@])/g, "$1");

/** Japanese and Chinese keyboards type full-width digits and signs. */
export const plainDigits = (text: string) => (/[^ -~]/.test(text) ? text.normalize("NFKC") : text);
