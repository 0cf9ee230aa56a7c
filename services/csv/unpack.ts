import { TextDecoder, getBOMEncoding } from "@exodus/bytes/encoding-lite.js";
import JSZip from "jszip";

import { Refusal } from "@/utils/Refusal";

import { MAX_BYTES, SAVE_AS_CSV } from "./format";
import { paceZipStream } from "./paceZipStream";

export type PickedFile = { name: string; size: number; bytes(): Promise<Uint8Array> };
export type TextFile = { name: string; text: string };

/** JSZip documents `internalStream` and describes `_data`, but leaves both out of its types. */
type ZipEntry = JSZip.JSZipObject & {
  _data: { uncompressedSize?: number };
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
};

const UNPACKED_BYTES_PER_STEP = 256 * 1024;

const tooLarge = () =>
  new Refusal("This file holds more than 50 MB. Split it, and import the parts one by one.");
const damaged = () => new Refusal("This zip is damaged or has a password. Export or zip it again.");

const unreadable = (name: string) =>
  new Refusal(`${name} could not be read. Copy it to this device, then try again.`);

const decode = (name: string, bytes: Uint8Array): TextFile => {
  const notText = () => new Refusal(`${name} is not UTF-8 text. ${SAVE_AS_CSV}`);
  // No header holds a null, but UTF-16 without its mark does, and would pass for UTF-8.
  const encoding = getBOMEncoding(bytes);
  if (!encoding && bytes.subarray(0, 2).includes(0)) throw notText();
  try {
    return { name, text: new TextDecoder(encoding ?? "utf-8", { fatal: true }).decode(bytes) };
  } catch {
    throw notText();
  }
};

const sizeOf = (entry: ZipEntry) => (entry._data.uncompressedSize ?? 0) >>> 0;

/** Unpacks into the declared size, so a zip that lies about it stops at its first byte too many. */
const inflate = (entry: ZipEntry) =>
  new Promise<Uint8Array>((resolve, reject) => {
    const bytes = new Uint8Array(sizeOf(entry));
    let filled = 0;
    const stream = entry.internalStream("uint8array");
    const stop = paceZipStream(stream, UNPACKED_BYTES_PER_STEP);
    stream
      .on("data", (chunk) => {
        if (filled + chunk.length <= bytes.length) {
          bytes.set(chunk, filled);
        } else {
          stop();
          reject(damaged());
        }
        filled += chunk.length;
      })
      .on("error", () => reject(damaged()))
      .on("end", () => resolve(bytes))
      .resume();
  });

const baseName = (path: string) => path.split(/[/\\]/).at(-1) ?? path;

/** macOS adds a hidden twin of each file that it zips. */
const isCsv = ({ dir, name }: ZipEntry) =>
  !dir && /\.(csv|tsv)$/i.test(name) && !baseName(name).startsWith(".");

const unzip = async (bytes: Uint8Array) => {
  const zip = await JSZip.loadAsync(bytes).catch(() => Promise.reject(damaged()));
  const entries = (Object.values(zip.files) as ZipEntry[]).filter(isCsv);
  if (entries.length === 0) throw new Refusal(`This file holds no CSV. ${SAVE_AS_CSV}`);
  if (entries.reduce((sum, entry) => sum + sizeOf(entry), 0) > MAX_BYTES) throw tooLarge();
  const files: TextFile[] = [];
  for (const entry of entries) files.push(decode(baseName(entry.name), await inflate(entry)));
  return files;
};

/** A zip opens with "PK" and a control character, which tells it from a header that begins so. */
const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2]! < 0x20;

/** The text of a single CSV file, or of each one in a zip. */
export const unpack = async (file: PickedFile): Promise<TextFile[]> => {
  if (file.size > MAX_BYTES) throw tooLarge();
  const bytes = await file.bytes().catch(() => Promise.reject(unreadable(file.name)));
  return isZip(bytes) ? unzip(bytes) : [decode(file.name, bytes)];
};
