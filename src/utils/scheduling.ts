type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    // The caller receives a rejection through `result`; the next task must still run.
    previousTask = result.catch(() => undefined);
    return result;
  };
}

/** Resolves after pending renders and input events have been processed. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, 0);
  });
}

/** Receives the completed fraction of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
