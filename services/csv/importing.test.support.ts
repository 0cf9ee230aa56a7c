import JSZip from "jszip";

import { Device, makeWorld } from "@/testing/Device";

import { importFile } from "./importFile";

/** Its clock reads noon UTC on 1 June 2026. */
export const install = () => Device.install(makeWorld());

export const picked = (content, name = "a.csv") => {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, size: bytes.length, bytes: async () => bytes };
};

/** `answer` is given to the question, or is a function that is asked it. */
export const load = (device, content, answer = "keep") =>
  importFile(device.database, picked(content), {
    askAboutOvertaken: typeof answer === "function" ? answer : async () => answer,
  });

/** `files` holds each file's content under its path. */
export const zipOf = (files) =>
  Object.entries(files)
    .reduce((zip, [path, content]) => zip.file(path, content), new JSZip())
    .generateAsync({ type: "nodebuffer", compression: "DEFLATE" });

/** Imports into a new install. */
export const imported = async (content) => {
  const device = await install();
  const summary = await load(device, content);
  return { device, summary, ...(await device.diary()) };
};

export const storedRows = (device) =>
  device.database.read((sql) => sql.getAllAsync("SELECT * FROM records ORDER BY id", []));
