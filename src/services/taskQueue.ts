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

/** Returns a function that runs task. The calls that are made while it runs share one more run after it. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runInOrder = createTaskQueue();
  let queuedRun: Promise<void> | undefined;
  return () =>
    (queuedRun ??= runInOrder(() => {
      queuedRun = undefined;
      return task();
    }));
}
