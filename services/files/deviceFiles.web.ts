import { getDocumentAsync } from "expo-document-picker";

import type * as Phone from "./deviceFiles";

let printFrame: HTMLIFrameElement | undefined;
let downloadUrl: string | undefined;

export const removeTemporaryFiles: typeof Phone.removeTemporaryFiles = () => {
  printFrame?.remove();
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
};

/** expo-print would print the app's own page, so the report is printed from a hidden frame. */
export const sharePdf: typeof Phone.sharePdf = async (name, html) => {
  removeTemporaryFiles();
  const frame = (printFrame = document.createElement("iframe"));
  Object.assign(frame, { title: name, srcdoc: html, tabIndex: -1, ariaHidden: "true" });
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};

export const shareZip: typeof Phone.shareZip = async (name, bytes) => {
  removeTemporaryFiles();
  downloadUrl = URL.createObjectURL(new Blob([bytes.slice()], { type: "application/zip" }));
  Object.assign(document.createElement("a"), { href: downloadUrl, download: name }).click();
};

export const pickFile: typeof Phone.pickFile = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
};
