import type { ReactNode } from "react";

export type ChoiceProps = {
  label: string;
  options: { value: string; label: string }[];
  /** "" is the option that asks for a choice. */
  value: string;
  problem?: string;
  onChange(value: string): void;
};

/** Values are what a wall clock shows: `2026-05-11`, or `2026-05-11T23:30` with a time. */
export type DateInputProps = {
  label: string;
  withTime: boolean;
  value: string | null;
  /** The value in words. */
  text: string;
  /** Where a picker starts when there is no value. */
  suggest(): string;
  /** What shares the value's row. */
  before: ReactNode;
  after: ReactNode;
  /** "" is an entry that is not a whole date yet; null is none. */
  onChange(value: string | null): void;
};
