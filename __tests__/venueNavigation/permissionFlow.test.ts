import {
  settleConfirmation,
  useConfirmationStore,
} from '../../src/store/confirmationStore';
import {initializeApp} from '../../src/store/initializeApp';
import {requestNavigationPermissions} from '../../src/store/venueNavigation/navigationPermissions';
import {platform} from '../support/environment';

beforeEach(() => initializeApp(platform));
afterEach(() => settleConfirmation(false));

async function requestWithDisclosureAnswer(isAccepted: boolean) {
  const result = requestNavigationPermissions();
  await jest.advanceTimersByTimeAsync(0);
  settleConfirmation(isAccepted);
  return result;
}

function getBackgroundRequestCount() {
  return platform.location.store.getState().backgroundRequestCount;
}

it.each([
  ['denied', 'permissionDenied'],
  ['approximate', 'approximate'],
  ['servicesOff', 'servicesOff'],
] as const)(
  'fails when the foreground permission is %s',
  async (foregroundPermission, failure) => {
    platform.location.store.setState({foregroundPermission});

    expect(await requestNavigationPermissions()).toEqual({failure});
  },
);

it('shows the disclosure before the background request', async () => {
  void requestNavigationPermissions();
  await jest.advanceTimersByTimeAsync(0);

  expect(useConfirmationStore.getState().isOpen).toBe(true);
  expect(getBackgroundRequestCount()).toBe(0);
});

it('allows the background when the system grants it', async () => {
  expect(await requestWithDisclosureAnswer(true)).toEqual({
    isBackgroundAllowed: true,
  });
});

it('allows only the foreground when the system denies the background', async () => {
  platform.location.store.setState({isBackgroundRequestAccepted: false});

  expect(await requestWithDisclosureAnswer(true)).toEqual({
    isBackgroundAllowed: false,
  });
});

it('makes no background request when the disclosure is declined', async () => {
  expect(await requestWithDisclosureAnswer(false)).toEqual({
    isBackgroundAllowed: false,
  });
  expect(getBackgroundRequestCount()).toBe(0);
});

it.each([
  ['granted', true],
  ['blocked', false],
] as const)(
  'skips the disclosure when the background permission is %s',
  async (backgroundPermission, isBackgroundAllowed) => {
    platform.location.store.setState({backgroundPermission});

    expect(await requestNavigationPermissions()).toEqual({isBackgroundAllowed});
  },
);

it('succeeds when notifications are refused', async () => {
  platform.notifications.store.setState({isAllowed: false});

  expect(await requestWithDisclosureAnswer(true)).toEqual({
    isBackgroundAllowed: true,
  });
});

it('resolves only after the app returns from Settings', async () => {
  platform.location.store.setState({backgroundPermission: 'granted'});
  platform.device.setState({isForeground: false});
  const handleResult = jest.fn();

  const request = requestNavigationPermissions().then(handleResult);
  await jest.advanceTimersByTimeAsync(0);
  expect(handleResult).not.toHaveBeenCalled();
  platform.device.setState({isForeground: true});
  await request;

  expect(handleResult).toHaveBeenCalledWith({isBackgroundAllowed: true});
});
