import equal from "fast-deep-equal";

/** The fields of `next` whose values are not those of `previous`. */
export const changedFields = <Fields extends object>(previous: Fields, next: Fields) =>
  Object.fromEntries(
    Object.entries(next).filter(([key, value]) => !equal(value, previous[key as keyof Fields])),
  ) as Partial<Fields>;

export const isEmpty = (fields: object) => Object.keys(fields).length === 0;
