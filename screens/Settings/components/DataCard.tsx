import { useState } from "react";

import { Dialog } from "@/components/dialogs/Dialog";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { OptionLine } from "@/components/ui/OptionLine";
import { Problem } from "@/components/ui/Problem";
import { counted } from "@/domain/wording";
import { describeSummary, exportDiary, importIntoDiary, type OlderRows } from "@/hooks/diary/csv";
import { hasEverSynced } from "@/hooks/diary/sync";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { pickFile, shareZip } from "@/services/files/deviceFiles";
import { currentTime } from "@/store/clock";
import { showDialog } from "@/store/dialog";

import { DeleteAllDialog } from "./DeleteAllDialog";
import { ImportOutcome } from "./ImportOutcome";

const DELETED = "Your diary has been deleted.";

const askAboutOlderRows = (count: number) =>
  new Promise<OlderRows | null>((answer) =>
    showDialog(
      <Dialog
        title="The app has newer versions"
        message={`Changed in the app since this file was made: ${counted(count, "row")}.`}
        choices={[
          { label: "Keep the newer", kind: "main", run: () => answer("keep") },
          { label: "Replace them with the file’s", run: () => answer("replace") },
        ]}
        cancelLabel="Cancel import"
        onCancel={() => answer(null)}
      />,
    ),
  );

export const DataCard = () => {
  const housekeeping = useAction("That did not work.");
  const importing = useAction("The file could not be read. Check that it is on this device.");
  const [progress, setProgress] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<ReturnType<typeof describeSummary> | "deleted" | null>(
    null,
  );

  useAnnouncement(outcome === "deleted" ? DELETED : undefined);

  const exportCsvFiles = async () => {
    const zip = await exportDiary();
    await shareZip(`migraine-diary-${currentTime().slice(0, 10)}.zip`, zip);
  };

  const importCsvFiles = async () => {
    const file = await pickFile();
    if (!file) return;
    setOutcome(null);
    setProgress(0);
    try {
      const onProgress = (share: number) => setProgress(Math.round(share * 100));
      const summary = await importIntoDiary(file, { askAboutOlderRows, onProgress });
      setOutcome(summary && describeSummary(summary));
    } finally {
      setProgress(null);
    }
  };

  const askToDeleteAll = async () => {
    const hasSynced = await hasEverSynced();
    showDialog(<DeleteAllDialog hasSynced={hasSynced} onDeleted={() => setOutcome("deleted")} />);
  };

  const summary = importing.problem
    ? { headline: "Not imported", lines: [importing.problem] }
    : outcome;
  return (
    <Card>
      <OptionLine
        label="Export CSV"
        detail="Your whole diary, as a zip of four files"
        testID="export-csv"
        onPress={() => housekeeping.run(exportCsvFiles)}
      />
      <OptionLine
        label="Import CSV"
        detail={
          progress === null ? "An exported zip, or a single CSV file" : `Importing… ${progress}%`
        }
        testID="import-csv"
        onPress={() => importing.run(importCsvFiles)}
      />
      {summary && summary !== "deleted" && <ImportOutcome {...summary} />}
      <OptionLine
        label="Delete all data"
        tone="caution"
        testID="delete-all"
        disabled={progress !== null}
        onPress={() => housekeeping.run(askToDeleteAll)}
      />
      {outcome === "deleted" && <AppText role="alert">{DELETED}</AppText>}
      <Problem message={housekeeping.problem} />
    </Card>
  );
};
