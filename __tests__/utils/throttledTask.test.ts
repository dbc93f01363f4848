import {createThrottledTask} from '../../src/utils/throttledTask';

it('runs the first call of a burst immediately and the last after the interval', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const requestRun = createThrottledTask(task, 1000);

  [1, 2, 3].forEach(version => requestRun(version));

  await jest.advanceTimersByTimeAsync(999);
  expect(task.mock.calls).toEqual([[1]]);
  await jest.advanceTimersByTimeAsync(5000);
  expect(task.mock.calls).toEqual([[1], [3]]);
});

it('does not start a run while another is in progress', async () => {
  const task = jest.fn(() => new Promise<void>(() => undefined));
  const requestRun = createThrottledTask(task, 1000);

  requestRun();
  requestRun();
  await jest.advanceTimersByTimeAsync(5000);

  expect(task).toHaveBeenCalledTimes(1);
});
