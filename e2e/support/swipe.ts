import type {Locator} from '@playwright/test';

const STEP_COUNT = 10;

/** Drags a finger `distance` points to the left across `target`. The returned function lifts the finger. */
export async function startLeftSwipe(target: Locator, distance: number) {
  await target.click({trial: true});
  const box = await target.evaluate(element => element.getBoundingClientRect());
  const start = {x: box.right - 20, y: box.top + box.height / 2};
  const client = await target.page().context().newCDPSession(target.page());
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await client.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{x: start.x - (distance * step) / STEP_COUNT, y: start.y}],
    });
  }
  return () =>
    client.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
}
