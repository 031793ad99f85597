// Primitives that order and cancel asynchronous work.

/** Returns `runExclusive(task)`, which runs tasks one at a time in call order. It is not reentrant. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

/** Returns a function that runs `task`. All calls made during a run share the one run that follows it. */
export function coalesceCalls(task) {
  const runExclusive = createMutex();
  let nextRun = null;
  return () => {
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

/** Runs `task(signal)` with a signal that aborts with any of `signals`, and then removes its listeners. */
export async function runWithSignals(signals, task) {
  const controller = new AbortController();
  const abortTask = () => controller.abort();
  for (const signal of signals) {
    if (signal?.aborted) abortTask();
    signal?.addEventListener('abort', abortTask);
  }
  try {
    return await task(controller.signal);
  } finally {
    for (const signal of signals) signal?.removeEventListener('abort', abortTask);
  }
}
