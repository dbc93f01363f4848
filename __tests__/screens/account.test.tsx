import {act, screen, waitFor} from '@testing-library/react-native';
import {HttpResponse} from 'msw';
import {DeviceEventEmitter, Platform} from 'react-native';
import {createUser, FAKE_USER_ID} from '../../dev/api/accountApi';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {createPigeon} from '../../dev/api/pigeonApi';
import {enqueueAction} from '../../src/store/actionQueue/actionQueueStore';
import {replayActions} from '../../src/store/actionQueue/replayActions';
import {useConfirmationStore} from '../../src/store/confirmationStore';
import {
  api,
  apiServer,
  createPickedFile,
  platform,
  requestLog,
  storeSession,
} from '../support/environment';
import {
  fillField,
  pressControl,
  pressSheetControl,
  renderApp,
  restartApp,
  setDeviceState,
} from '../support/renderApp';

async function submitEmail() {
  await pressControl('Sign in');
  await fillField('Email', 'li.wei@example.com');
  await pressControl('Email me a code');
}

async function submitEmailAndCode() {
  await submitEmail();
  await fillField('6-digit code', '482716');
}

async function signOut() {
  await pressControl('Sign out');
  await screen.findByText('Sign out of Loftline?');
  await pressSheetControl('Sign out');
  await screen.findByText('Is your bird home?');
}

describe('sign-in', () => {
  it('returns a visitor to the screen that required it', async () => {
    await renderApp('pigeons');

    await submitEmailAndCode();

    expect(await screen.findByText('No pigeons yet')).toBeOnTheScreen();
  });

  it('asks a new account for its display name', async () => {
    api.account.records.user = createUser({displayName: ''});
    await renderApp('me');
    await submitEmailAndCode();

    await fillField('Display name', 'East Ridge Loft');
    await pressControl('Continue');

    expect(await screen.findByText('East Ridge Loft')).toBeOnTheScreen();
  });

  it('clears an incorrect code for the next attempt', async () => {
    apiServer.use(
      handleOperation('post', '/auth/verify', () =>
        createProblemResponse(422, 'codeIncorrect', 'code'),
      ),
    );
    await renderApp('me');

    await submitEmailAndCode();
    await screen.findByText(/That code is not right/);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('keeps a code that did not reach the server', async () => {
    apiServer.use(
      handleOperation('post', '/auth/verify', () => HttpResponse.error()),
    );
    await renderApp('me');

    await submitEmailAndCode();
    await screen.findByText(/Loftline cannot be reached/);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482716');
  });

  it('goes back from the code to the email address', async () => {
    await renderApp('me');
    await submitEmail();
    await screen.findByText('Enter your code');

    await pressControl('Back');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'li.wei@example.com',
    );
  });

  it('says that it needs a connection while offline', async () => {
    await renderApp('sign-in');

    await setDeviceState({isOnline: false});

    expect(
      screen.getByText('You need a connection to sign in.'),
    ).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('gives the crash reporter the user id', async () => {
    await storeSession();

    await renderApp('me');

    expect(platform.device.getState().crashUserId).toBe(FAKE_USER_ID);
  });

  it('deletes a Keychain token that survived a reinstall', async () => {
    await platform.tokenStorage.writeToken('old-token');

    await renderApp('me');

    expect(await platform.tokenStorage.readToken()).toBeNull();
  });

  it('tells the user when a 401 ends it', async () => {
    await storeSession();
    apiServer.use(
      handleOperation('get', '/me', () =>
        createProblemResponse(401, 'unauthorized'),
      ),
    );

    await renderApp('me');

    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });

  it('is revoked on the server at sign-out', async () => {
    await storeSession();
    await renderApp('me');

    await signOut();

    await waitFor(() => expect(requestLog).toContain('DELETE /auth/session'));
  });

  it('leaves no private record in the stored cache after sign-out', async () => {
    await storeSession();
    api.pigeons.records.pigeons = [createPigeon({name: 'Silver Arrow'})];
    await renderApp('me');
    await screen.findByText('1');

    await signOut();
    await restartApp('me');

    expect(
      (await platform.keyValueStorage.getItem('queryCache')) ?? '',
    ).not.toMatch(/Silver Arrow|li\.wei/);
  });
});

it('saves a new display name and avatar', async () => {
  await storeSession();
  await renderApp('me/edit');
  await fillField('Display name', 'Silver Loft');
  platform.pickers.setNextSelection([createPickedFile()]);
  await pressControl('Add photo');

  await pressControl('Save profile');

  await waitFor(() =>
    expect(api.account.records.user).toMatchObject({
      displayName: 'Silver Loft',
      avatarUrl: api.account.records.uploadUrls[0],
    }),
  );
});

it('opens a refused change from the status bar of its own form', async () => {
  await storeSession();
  apiServer.use(
    handleOperation('patch', '/me', () =>
      createProblemResponse(422, 'prohibitedText', 'displayName'),
    ),
  );
  await renderApp('me/edit');
  await act(async () => {
    await enqueueAction({
      type: 'saveProfile',
      payload: {displayName: 'Rude name'},
    });
    await replayActions();
  });

  await pressControl('Not saved');
  await pressControl('Edit');

  expect(await screen.findByDisplayValue('Rude name')).toBeOnTheScreen();
});

it('signs out after the account is deleted', async () => {
  await storeSession();
  await renderApp('me/delete');

  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await screen.findByText('Your account has been deleted.');

  expect(await platform.tokenStorage.readToken()).toBeNull();
});

describe('settings', () => {
  it('follows a Chinese system language', async () => {
    platform.device.setState({languageCode: 'zh'});

    await renderApp('me');

    expect(screen.getByText('爱鸽归巢了吗？')).toBeOnTheScreen();
  });

  it('keeps the dark appearance after a restart', async () => {
    await renderApp('me');
    await pressControl('Appearance');
    await pressControl('Dark', 'radio');

    await restartApp('me');

    expect(screen.getByRole('button', {name: 'Sign in'})).toHaveStyle({
      backgroundColor: '#f4f4f5',
    });
  });
});

if (Platform.OS === 'android') {
  it('closes a sheet instead of its screen with the back button', async () => {
    await storeSession();
    await renderApp('me/delete');
    await pressControl('Delete my account');
    await screen.findByText('Delete your account?');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(useConfirmationStore.getState().isOpen).toBe(false);
    expect(screen.getByText('What is deleted')).toBeOnTheScreen();
  });
}

describe('loft location', () => {
  beforeEach(async () => {
    await storeSession();
    await renderApp('me');
    await pressControl('My loft');
  });

  it('is saved from typed degrees, minutes and seconds', async () => {
    await fillField('Latitude', '39°30′00″ N');
    await fillField('Longitude', '116 15 0 E');

    await pressControl('Use this point');

    await waitFor(() =>
      expect(api.account.records.user).toMatchObject({
        loftLat: 39.5,
        loftLng: 116.25,
      }),
    );
  });

  it('refuses an approximate position', async () => {
    platform.location.store.setState({foregroundPermission: 'approximate'});

    await pressControl('Use my position');

    expect(
      await screen.findByText('Turn on precise location to use your position.'),
    ).toBeOnTheScreen();
  });
});
