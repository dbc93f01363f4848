import {TEST_EMAILS} from '../../dev/testAccounts';
import {createSession} from '../support/api';
import {getField, getVisibleText, openApp, test} from '../support/app';
import {
  pressButton,
  saveScreenshot,
  translateKey,
} from '../support/screenshots';
import {openWeatherTable, waitForChips} from '../support/weather';

test('saved lines', async ({page}) => {
  await openApp(page, 'lines', await createSession(TEST_EMAILS.fancier));
  await saveScreenshot(page, 'lines');
  await getVisibleText(page, 'Datong west line').click();
  await waitForChips(page);
  await saveScreenshot(page, 'line-detail-east');
  await pressButton(page, 'common.back');
  await getVisibleText(page, 'Julu long toss').click();
  await waitForChips(page);
  await saveScreenshot(page, 'line-detail');
  await openWeatherTable(page);
  await saveScreenshot(page, 'weather-along-line');
  await page.getByRole('radio', {name: /18:00/}).first().click();
  await saveScreenshot(page, 'weather-along-line-evening');
  await page.getByRole('slider').click();
  await pressButton(page, 'weather.showMap');
  await saveScreenshot(page, 'weather-along-line-map');
  await pressButton(page, 'common.back');
  await pressButton(page, 'lines.options', {name: 'Julu long toss'});
  await saveScreenshot(page, 'line-options');
  await pressButton(page, 'lines.adjust');
  await saveScreenshot(page, 'line-draw');
  await pressButton(page, 'lines.save');
  await saveScreenshot(page, 'line-name');
});

test('a first line', async ({page}) => {
  await openApp(page, 'lines', await createSession(TEST_EMAILS.newcomer));
  await saveScreenshot(page, 'lines-empty');
  await pressButton(page, 'lines.drawFirst');
  await saveScreenshot(page, 'line-draw-empty');
  for (const latitude of ['39.68', '39.6845']) {
    await page
      .getByRole('button', {name: translateKey('lines.typeCoordinates')})
      .first()
      .click();
    await getField(page, translateKey('pointPicker.axes.lat')).fill(latitude);
    await getField(page, translateKey('pointPicker.axes.lng')).fill('116.4');
    await pressButton(page, 'pointPicker.confirm');
  }
  await saveScreenshot(page, 'line-draw-too-short');
});
