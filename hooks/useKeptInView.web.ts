import type * as Phone from "./useInputKeptInView";

/** A browser does this itself. */
export const useInputKeptInView: typeof Phone.useInputKeptInView = () => ({});
