// A toast or a badge may still be waiting when a file ends, which would keep its worker running.
const started: ReturnType<typeof setTimeout>[] = [];
const { setTimeout: start, clearTimeout: clear } = globalThis;

globalThis.setTimeout = ((...details: Parameters<typeof start>) => {
  const timer = start(...details);
  started.push(timer);
  return timer;
}) as typeof start;

afterAll(() => started.forEach(clear));
