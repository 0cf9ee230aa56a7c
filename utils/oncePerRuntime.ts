/** Kept on the global object, which outlives a remounted app and a module that is reloaded. */
const runtime = globalThis as { madeOnce?: Map<string, Promise<unknown>> };

/** The result of the first call under that name. After a failure, the next call tries again. */
export const oncePerRuntime = <Value>(name: string, make: () => Promise<Value>) => {
  const made = (runtime.madeOnce ??= new Map());
  if (!made.has(name)) {
    const making = make();
    made.set(name, making);
    making.catch(() => made.delete(name));
  }
  return made.get(name) as Promise<Value>;
};
