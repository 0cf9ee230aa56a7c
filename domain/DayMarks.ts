import type { DayRange } from "./days";

/** A set of days, kept as one byte a day so that years of them are quick to count. */
export class DayMarks {
  private readonly first: number;
  private readonly marks: Uint8Array;

  /** Days outside `span` are never marked. */
  constructor(span: DayRange) {
    this.first = span.from;
    this.marks = new Uint8Array(Math.max(0, span.to - span.from + 1));
  }

  mark(from: number, to = from) {
    const { first, marks } = this;
    // A typed array ignores a write beyond its ends.
    for (let day = from; day <= to; day++) marks[day - first] = 1;
  }

  count({ from, to }: DayRange) {
    const { first, marks } = this;
    let count = 0;
    for (let day = from; day <= to; day++) count += marks[day - first] ?? 0;
    return count;
  }

  /** 1 or 0 for each day of a range inside the span. */
  within({ from, to }: DayRange) {
    return this.marks.subarray(from - this.first, to + 1 - this.first);
  }
}
