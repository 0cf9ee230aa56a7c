import { expect, test } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { files } from "@/testing/jest/fileSystem";
import { onboard, see, storedRecords, tap, tapId } from "@/testing/jest/phone";

const logAttack = async () => {
  await onboard();
  for (const testID of ["log-migraine", "save-attack", "finish"]) await tapId(testID);
};

const deleteAll = async () => {
  await tapId("delete-all");
  fireEvent.changeText(screen.getByTestId("delete-all-input"), "DELETE");
  await tapId("delete-all-confirm");
};

test("Create PDF prints the report on the device and opens the share sheet with it", async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    files.set("file:///cache/Print/1.pdf", html);
    return { uri: "file:///cache/Print/1.pdf" };
  });
  await logAttack();
  await tap(/Reports/);
  await tapId("create-pdf");
  expect(printToFileAsync.mock.calls).toMatchObject([[{ width: 595, height: 842, textZoom: 100 }]]);
  expect(shareAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/Outgoing\/migraine-report-.*\.pdf$/),
      { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
    ],
  ]);
  expect(files.get(shareAsync.mock.calls[0][0])).toContain("no end recorded");
});

test("the shared zip brings the diary back after Delete all, which leaves no file behind", async () => {
  await logAttack();
  const before = storedRecords("attack");
  await tap("Settings");
  await tapId("export-csv");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 20_000 });
  const zip = files.get(shareAsync.mock.calls[0][0]);

  await deleteAll();
  expect([storedRecords("attack"), [...files.keys()]]).toEqual([[], []]);

  const uri = "file:///tmp/Inbox/diary.zip";
  files.set(uri, zip);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "diary.zip" }] });
  await tapId("import-csv");
  await see("7 imported, 0 skipped");
  expect(storedRecords("attack")).toEqual(before);

  await deleteAll();
  expect([...files.keys()]).toEqual([]);
});
