import { exportZip } from "@/services/csv/exportZip";
import { ImportStopped, importFile, type Answer } from "@/services/csv/importFile";
import { describeOvertaken, describeSummary } from "@/services/csv/summary";
import { readDiary } from "@/services/database/diary/queries";
import { pickFile, shareZip } from "@/services/files/deviceFiles";
import { currentTime } from "@/store/clock";
import { setOutcome, withProgress } from "@/store/transfer";
import { faultCause } from "@/utils/faultCause";
import { Refusal } from "@/utils/Refusal";
import { reportFault } from "@/utils/reportFault";

import { onDiary } from "./onDiary";

// The services are named only inside functions, so that their libraries load on the first tap.

export type { Answer };

export const exportDiary = onDiary(async (database) => {
  const zip = await withProgress("export", async (onProgress) =>
    exportZip(await database.read(readDiary), onProgress),
  );
  await shareZip(`migraine-diary-${currentTime().slice(0, 10)}.zip`, zip);
});

/** `ask` is given the counts of the rows that the app has overtaken, in words. Never rejects. */
export const importIntoDiary = onDiary(
  async (database, ask: (counts: string) => Promise<Answer | null>) => {
    try {
      const file = await pickFile();
      if (!file) return;
      setOutcome(null);
      const summary = await withProgress("import", (onProgress) =>
        importFile(database, file, {
          askAboutOvertaken: (rows) => ask(describeOvertaken(rows)),
          onProgress,
        }),
      );
      setOutcome(summary && describeSummary(summary));
    } catch (error) {
      if (!(error instanceof Refusal)) reportFault("import", error);
      const headline = error instanceof ImportStopped ? "Partly imported" : "Not imported";
      setOutcome({ headline, lines: [faultCause(error)] });
    }
  },
);
