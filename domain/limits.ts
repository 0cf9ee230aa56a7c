import { DAY_MS, MINUTE_MS } from "./days";

export const MAX_SEVERITY = 10;
export const MAX_RELIEF = 3;
export const MAX_ATTACK_DAYS = 7;
export const MAX_ATTACK_MS = MAX_ATTACK_DAYS * DAY_MS;
/** For how long Today asks when an attack with no end ended. */
export const END_ASKED_DAYS = 30;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_NAME_LENGTH = 40;
export const MAX_DOSE_LENGTH = 200;
/** How far ahead a time may lie, since two clocks rarely agree to the minute. */
export const FUTURE_SLACK_MS = 5 * MINUTE_MS;
/** How far before its attack's start, or after its end, a dose may lie. */
export const DOSE_REACH_MS = DAY_MS;
export const USUAL_DOSE_COUNT = 3;
