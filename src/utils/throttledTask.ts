/**
 * Returns a function that runs `task` immediately. Calls made during a run or within `intervalMs` after it
 * cause one more run, with the latest arguments. Runs never overlap, so a slow connection lowers the rate.
 */
export function createThrottledTask<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<void>,
  intervalMs: number,
): (...taskArguments: Arguments) => void {
  let isBusy = false;
  let pendingArguments: Arguments | undefined;

  function runPendingTask(): void {
    const taskArguments = pendingArguments;
    pendingArguments = undefined;
    isBusy = taskArguments !== undefined;
    if (taskArguments) {
      void task(...taskArguments).finally(() =>
        setTimeout(runPendingTask, intervalMs),
      );
    }
  }

  return (...taskArguments) => {
    pendingArguments = taskArguments;
    if (!isBusy) {
      runPendingTask();
    }
  };
}
