const QUOTED_LENGTH = 40;

export const shortened = (text: string) =>
  text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;

/** Why one row is skipped. The rest of its file is still imported. */
export class BadRow extends Error {}

export class BadCell extends BadRow {
  constructor(column: string, value: string | undefined, reason: string) {
    super(`${column} ${value ? shortened(value) : "is blank"}. ${reason}`);
  }
}
