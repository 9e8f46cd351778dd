/** Runs work with the same key one piece at a time, in the order asked. */
export function turnsByKey() {
  const lastOf = new Map<string, Promise<unknown>>();
  return <Result>(key: string, work: () => Promise<Result>): Promise<Result> => {
    const result = (lastOf.get(key) ?? Promise.resolve()).then(work);
    const leave = () => lastOf.get(key) === ended && lastOf.delete(key);
    const ended: Promise<unknown> = result.then(leave, leave);
    lastOf.set(key, ended);
    return result;
  };
}
