import {render, screen} from '@testing-library/react-native';
import {createRace} from '../../dev/api/raceApi';
import {ArrivalReminderButton} from '../../src/screens/raceDetail/components/ArrivalReminderButton';
import {initializeApp} from '../../src/store/initializeApp';
import {platform, setClock} from '../support/environment';
import {pressControl} from '../support/renderApp';

const ARRIVAL_AT = '2026-11-14T13:00:00+08:00';

async function renderButton(now = '2026-11-14T07:00:00+08:00') {
  setClock(now);
  await initializeApp(platform);
  render(<ArrivalReminderButton race={createRace()} arrivalAt={ARRIVAL_AT} />);
}

function listScheduledTimes() {
  return platform.notifications.store
    .getState()
    .notifications.map(({scheduledTimeMs}) => scheduledTimeMs);
}

it('schedules a notification at the estimated arrival', async () => {
  await renderButton();

  await pressControl('Remind me at 13:00');

  expect(listScheduledTimes()).toEqual([Date.parse(ARRIVAL_AT)]);
});

it('cancels the notification at a second press', async () => {
  await renderButton();
  await pressControl('Remind me at 13:00');

  await pressControl('Reminder set for 13:00');

  expect(listScheduledTimes()).toEqual([]);
});

it('schedules nothing when the permission is denied', async () => {
  platform.notifications.store.setState({isAllowed: false});
  await renderButton();

  await pressControl('Remind me at 13:00');

  expect(listScheduledTimes()).toEqual([]);
});

it('offers no reminder after the estimated arrival', async () => {
  await renderButton('2026-11-14T13:01:00+08:00');

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
