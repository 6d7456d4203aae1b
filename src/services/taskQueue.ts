export type RunInOrder = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once the one before it has settled. */
export function createTaskQueue(): RunInOrder {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
