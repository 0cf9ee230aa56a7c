import type { Diary } from "@/domain/records";
import type { World } from "@/testing/Device";
import type { Random } from "@/testing/random";

import type { Actor, Backup } from "./Actor";
import type { Ledger } from "./oracle/Ledger";

/** What a step of the world can reach. */
export type WorldScene = World & { actor: Actor; ledger: Ledger; backups: [Backup, Actor][] };

/** What a step of the user can reach. */
export type UserScene = { actor: Actor; diary: Diary; random: Random; exports: Diary[] };
export type UserStep = (scene: UserScene) => Promise<unknown>;

/** A fault that the simulation has put into SQLite. */
export class SqlMishap extends Error {}
