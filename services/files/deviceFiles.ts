import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import type { PickedFile } from "@/services/csv/unpack";

import { PICKER_OPTIONS } from "./pickerOptions";

const OWN_FOLDER = "Outgoing";
/** Ours, and those in which expo-print and expo-document-picker leave their copies. */
const TEMPORARY_FOLDERS = [OWN_FOLDER, "Print", "DocumentPicker"];

/** In points. */
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
const LETTER_REGIONS = ["US", "CA", "MX", "PH"];
/** iOS takes its margins from here, and Android from the page's own style. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** In percent. Left out, Android would scale the report by the system's font size. */
const TEXT_ZOOM = 100;

const temporaryFile = (name: string) => {
  const folder = new Directory(Paths.cache, OWN_FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
};

export const sharePdf = async (name: string, html: string) => {
  const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? "") ? LETTER : A4;
  const printed = await printToFileAsync({ html, ...paper, margins: MARGINS, textZoom: TEXT_ZOOM });
  const file = temporaryFile(name);
  await new File(printed.uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
};

export const shareZip = async (name: string, bytes: Uint8Array) => {
  const file = temporaryFile(name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
};

/** Any type may be picked: apps disagree on a CSV file's type, and the import goes by content. */
export const pickFile = async (): Promise<PickedFile | null> => {
  const picked = (await getDocumentAsync(PICKER_OPTIONS)).assets?.[0];
  if (!picked) return null;
  const file = temporaryFile("import");
  await new File(picked.uri).move(file, { overwrite: true });
  return { name: picked.name, size: file.size, bytes: () => file.bytes() };
};

/** Not straight after sharing, when the receiving app may still be reading. */
export const removeTemporaryFiles = () => {
  for (const name of TEMPORARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
};
