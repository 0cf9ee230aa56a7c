import { Dialog } from "@/components/dialogs/Dialog";
import type { Answer } from "@/hooks/diary/csv";
import { showDialog, useDialog } from "@/store/dialog";

/** Resolves with null if the question goes away unanswered, whatever closed it. */
export const askAboutOvertaken = (counts: string) =>
  new Promise<Answer | null>((answer) => {
    showDialog(
      <Dialog
        title="Keep your changes?"
        message={`This file would undo changes that were made in the app.\n\n${counts}\n\nIts other rows are imported either way.`}
        choices={[
          {
            label: "Keep the app’s",
            kind: "main",
            testID: "import-keep",
            run: () => answer("keep"),
          },
          {
            label: "Replace with the file’s",
            testID: "import-replace",
            run: () => answer("replace"),
          },
        ]}
        cancelLabel="Cancel import"
      />,
    );
    const stopWatching = useDialog.subscribe(() => {
      stopWatching();
      answer(null);
    });
  });
