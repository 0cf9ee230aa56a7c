/**
 * Notes a fault in development builds. An error's message can quote a record, so only the place and
 * the kind of error are written.
 */
export const reportFault = (place: string, error: unknown) => {
  if (process.env.NODE_ENV === "development") {
    console.warn(`${place}: ${error instanceof Error ? error.name : typeof error}`);
  }
};
