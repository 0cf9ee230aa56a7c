import type { Fact } from "./facts";

/** What people did on any device, and what each iCloud diary has ever held. */
export class Ledger {
  readonly deletedByUser = new Set<string>();
  /** Attacks that a newer release has written in a format of its own. */
  readonly everUnreadable = new Set<string>();
  private readonly diaries = new Map<string, { held: Map<string, Fact>; purged: Set<string> }>();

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
