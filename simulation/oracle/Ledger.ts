import type { Fact, Fields } from "./facts";

export const STATES = [
  "both devices' fields kept",
  "a list merged as a set",
  "one field changed on both",
  "changes invalid together",
  "an attack outlived a delete",
  "doses taken back from a delete",
  "a sheet's row met its match",
  "Delete all on one device",
  "Delete all reached an unseen record",
  "a push stored with its answer lost",
  "a full batch",
  "a pull went on from kept pages",
  "a pull yielded to a save",
  "an SQL error",
  "a record could not be fetched",
  "a damaged record overwritten",
  "a later format overwritten after Delete all",
  "a merge not judged: its push was in doubt at a backup or a new binding",
] as const;

export type State = (typeof STATES)[number];

/** What people did on any device, and what each iCloud diary has ever held. */
export class Ledger {
  readonly deletedByUser = new Set<string>();
  readonly attackOfDose = new Map<string, string | undefined>();
  /** Records that a newer release has written in a format of its own, or that were damaged. */
  readonly everUnreadable = new Set<string>();
  /** The rare states that this history has been in. */
  readonly reached = new Set<State>();
  private readonly diaries = new Map<string, { held: Map<string, Fact>; purged: Set<string> }>();

  /** `builtIn` holds the starter tags, which every device has without storing them. */
  constructor(readonly builtIn: Map<string, Fields>) {}

  /** `name` is an account and a diary id. */
  diary(name: string) {
    const diary = this.diaries.get(name) ?? {
      held: new Map<string, Fact>(),
      purged: new Set<string>(),
    };
    this.diaries.set(name, diary);
    return diary;
  }
}
