const QUOTED_LENGTH = 40;

/** Why one row is skipped. The rest of its file is still imported. */
export class BadCell extends Error {
  constructor(column: string, value: string | undefined, reason: string) {
    const shown =
      value && value.length > QUOTED_LENGTH ? `${value.slice(0, QUOTED_LENGTH)}…` : value;
    super(`${column} ${shown || "is blank"}. ${reason}`);
  }
}
