import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {App} from '../../App';
import type {FakeDeviceState} from '../../dev/fakes/fakeDevice';
import {LINK_PREFIX} from '../../src/constants/links';
import {queryClient} from '../../src/services/queryClient';
import {flushQueryCache, platform} from './environment';

/** Launches the whole app from the link `linkPath`. Call `storeSession` first to be signed in. */
export async function renderApp(linkPath: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK_PREFIX + linkPath);
  render(<App platform={platform} />);
  await waitFor(() =>
    expect(screen.queryAllByRole('button')).not.toHaveLength(0),
  );
}

/** Discards what is in memory and launches again on the same fake phone. */
export async function restartApp(linkPath: string) {
  await act(flushQueryCache);
  screen.unmount();
  queryClient.clear();
  await renderApp(linkPath);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function setDeviceState(state: Partial<FakeDeviceState>) {
  await act(async () => platform.device.setState(state));
}

/** Presses a button of the open sheet that has the same name as one on the screen beneath it. */
export async function pressSheetControl(name: string) {
  const controls = await screen.findAllByRole('button', {name});
  await act(async () => fireEvent.press(controls.at(-1)));
}
