import type {Locator} from '@playwright/test';

const STEP_COUNT = 10;
const STEP_DURATION_S = 0.016;

/**
 * Drags a touch from the centre of `target`; the returned function ends it.
 * Explicit timestamps give the gesture the same velocity on a slow machine.
 */
export async function startTouchDrag(
  target: Locator,
  {deltaX = 0, deltaY = 0},
) {
  await target.click({trial: true});
  const center = await target.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
  const client = await target.page().context().newCDPSession(target.page());
  const startTimeS = Date.now() / 1000;
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: center.x + (deltaX * step) / STEP_COUNT,
          y: center.y + (deltaY * step) / STEP_COUNT,
        },
      ],
      timestamp: startTimeS + step * STEP_DURATION_S,
    });
  }
  return () =>
    client.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: startTimeS + STEP_COUNT * STEP_DURATION_S,
    });
}

export async function dragTouch(target: Locator, {deltaX = 0, deltaY = 0}) {
  const endDrag = await startTouchDrag(target, {deltaX, deltaY});
  await endDrag();
}
