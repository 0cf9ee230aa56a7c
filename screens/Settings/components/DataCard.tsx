import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { OptionLine } from "@/components/ui/OptionLine";
import { Problem } from "@/components/ui/Problem";
import { exportDiary, importIntoDiary } from "@/hooks/diary/csv";
import { hasEverSynced } from "@/hooks/diary/sync";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { showDialog } from "@/store/dialog";
import { setOutcome, useTransfer } from "@/store/transfer";

import { askAboutOvertaken } from "./askAboutOvertaken";
import { DeleteAllDialog } from "./DeleteAllDialog";
import { ImportOutcome } from "./ImportOutcome";

const DELETED = "Your diary has been deleted.";
const EXPORT_DETAIL = "Your whole diary, as a zip of four files";
const IMPORT_DETAIL =
  "An exported zip, or a sheet with the columns start and severity (for periods, startDate)";

export const DataCard = () => {
  const action = useAction("That did not work.");
  const running = useTransfer((state) => state.running);
  const outcome = useTransfer((state) => state.outcome);
  const [earlierOutcome] = useState(outcome);
  const [isDeleted, setDeleted] = useState(false);

  useAnnouncement(isDeleted ? DELETED : undefined);

  const onDeleted = () => {
    setOutcome(null);
    setDeleted(true);
  };

  const askToDeleteAll = async () => {
    const hasSynced = await hasEverSynced();
    showDialog(<DeleteAllDialog hasSynced={hasSynced} onDeleted={onDeleted} />);
  };

  const start = (work: () => Promise<void>) => {
    setDeleted(false);
    return action.run(work);
  };

  return (
    <Card>
      <OptionLine
        label="Export CSV"
        detail={running?.job === "export" ? `Exporting… ${running.percent}%` : EXPORT_DETAIL}
        testID="export-csv"
        disabled={running?.job === "import"}
        onPress={() => running || start(exportDiary)}
      />
      <OptionLine
        label="Import CSV"
        detail={running?.job === "import" ? `Importing… ${running.percent}%` : IMPORT_DETAIL}
        testID="import-csv"
        disabled={running?.job === "export"}
        onPress={() => running || start(() => importIntoDiary(askAboutOvertaken))}
      />
      {outcome && <ImportOutcome {...outcome} isFresh={outcome !== earlierOutcome} />}
      <OptionLine
        label="Delete all data"
        tone="caution"
        testID="delete-all"
        disabled={running !== null}
        onPress={() => start(askToDeleteAll)}
      />
      {isDeleted && <AppText role="alert">{DELETED}</AppText>}
      <Problem message={action.problem} />
    </Card>
  );
};
