import {expect, type Locator} from '@playwright/test';
import {getButton, getVisibleText, openApp, test} from '../support/app';

const STEP_COUNT = 10;
const STEP_DURATION_S = 0.016;
/** The carousel exposes only its current card, whose name ends with the distance. */
const CARD_NAME_PATTERN = /\d\d:\d\d .* · \d+\skm$/;

/** Explicit timestamps give the gesture the same velocity on a slow machine. */
async function dragTouch(locator: Locator, deltaX: number, deltaY: number) {
  const client = await locator.page().context().newCDPSession(locator.page());
  const center = await locator.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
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
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: startTimeS + STEP_COUNT * STEP_DURATION_S,
  });
}

test('a horizontal swipe shows the next upcoming race', async ({page}) => {
  await openApp(page, '');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const currentCard = getButton(page, CARD_NAME_PATTERN);
  const firstCardText = String(await currentCard.textContent());

  await dragTouch(currentCard, -150, 0);

  await expect(currentCard).not.toHaveText(firstCardText);
});

test('a vertical drag on the carousel scrolls Home', async ({page}) => {
  await openApp(page, '');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const liveBadge = getVisibleText(page, 'Live');
  await expect(liveBadge).toBeInViewport();

  await dragTouch(getButton(page, CARD_NAME_PATTERN), 0, -250);

  await expect(liveBadge).not.toBeInViewport();
});
