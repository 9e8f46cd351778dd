/** Makes a queue: each task given to it starts once the one before has ended, well or badly. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const running = last.then(task);
    last = Promise.allSettled([running]);
    return running;
  };
}
