import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { selectObjects, type Sql } from "@/services/database/sql";

import { expectBinding, type Binding } from "./binding";
import type { Page } from "./pull";

// The pages of an unfinished pull are kept, so that it can go on after a failure or a relaunch.

export const listKeptPages = (sql: Sql) =>
  selectObjects<{ serial: number; token: string }>(
    sql,
    { serial: "serial", token: "token" },
    "inbox ORDER BY serial",
  );

/** Empty if Delete all has taken the page meanwhile. */
export const readKeptPage = async (sql: Sql, serial: number) => {
  const from = "inbox WHERE serial = ?";
  const rows = await selectObjects<{ page: Page }>(sql, { page: { json: "page" } }, from, [serial]);
  return rows.map(({ page }) => page);
};

export const keepPage = (database: DiaryDatabase, binding: Binding, page: Page) =>
  database.writeInBackground(async ({ sql }) => {
    await expectBinding(sql, binding);
    await sql.runAsync("INSERT INTO inbox (token, page) VALUES (?, ?)", [
      page.token,
      JSON.stringify(page),
    ]);
  });

/** After iCloud has refused a token, the diary is read from its start. */
export const forgetProgress = (database: DiaryDatabase) =>
  database.writeInBackground(({ sql }) =>
    sql.execAsync("DELETE FROM inbox; UPDATE binding SET token = NULL"),
  );
