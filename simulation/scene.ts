import type { World } from "@/testing/Device";

import type { Actor, Backup } from "./Actor";
import type { Ledger } from "./oracle/Ledger";

/** What a step of the world can reach. */
export type WorldScene = World & { actor: Actor; ledger: Ledger; backups: [Backup, Actor][] };
