// The browser's SQLite keeps each file under a random name, behind a header that holds its own.
const HEADER_BYTES = 4096;
const PAGE_SIZE_AT = HEADER_BYTES + 16;

/** Every file that the browser holds for the app, the journal included. */
export const storedFiles = async (app) => {
  await app.open("/metadata.json");
  const files = await app.page.evaluate(async () => {
    const read = async (entry) => {
      if (entry.kind === "file")
        return [new Uint8Array(await (await entry.getFile()).arrayBuffer())];
      return (await Promise.all((await Array.fromAsync(entry.values())).map(read))).flat();
    };
    return read(await navigator.storage.getDirectory());
  });
  return files.map((bytes) => Buffer.from(bytes));
};

/** Overwrites one page of the database: by its number, or the first that holds the text. */
export const damagePage = async (app, which) => {
  const file = (await storedFiles(app)).find((bytes) => bytes.indexOf("/diary.db\0") === 0);
  const size = file.readUInt16BE(PAGE_SIZE_AT);
  const index =
    typeof which === "number" ? which - 1 : Math.floor((file.indexOf(which) - HEADER_BYTES) / size);
  await app.page.evaluate(
    async ({ position, size }) => {
      const root = await navigator.storage.getDirectory();
      for await (const entry of (await root.getDirectoryHandle("expo-sqlite")).values()) {
        if ((await (await entry.getFile()).slice(0, 10).text()) !== "/diary.db\0") continue;
        const stream = await entry.createWritable({ keepExistingData: true });
        await stream.write({ type: "write", position, data: new Uint8Array(size).fill(255) });
        await stream.close();
      }
    },
    { position: HEADER_BYTES + index * size, size },
  );
};
