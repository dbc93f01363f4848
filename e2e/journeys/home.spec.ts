import {expect} from '@playwright/test';
import {getButton, getVisibleText, openApp, test} from '../support/app';
import {dragTouch} from '../support/touchDrag';

/** The carousel exposes only its current card, whose name ends with the distance. */
const CARD_NAME_PATTERN = /\d\d:\d\d .* · \d+\skm$/;

test('a horizontal swipe shows the next upcoming race', async ({page}) => {
  await openApp(page, '');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const currentCard = getButton(page, CARD_NAME_PATTERN);
  const firstCardText = String(await currentCard.textContent());

  await dragTouch(currentCard, {deltaX: -150});

  await expect(currentCard).not.toHaveText(firstCardText);
});

test('a vertical drag on the carousel scrolls Home', async ({page}) => {
  await openApp(page, '');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const liveBadge = getVisibleText(page, 'Live');
  await expect(liveBadge).toBeInViewport();

  await dragTouch(getButton(page, CARD_NAME_PATTERN), {deltaY: -250});

  await expect(liveBadge).not.toBeInViewport();
});
