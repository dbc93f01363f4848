import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import type {FakePlatform} from '../fakes/fakePlatform';

const SWITCHES = [
  {field: 'isOnline', label: 'Online'},
  {field: 'isForeground', label: 'App in the foreground'},
  {field: 'hasMapTiles', label: 'Map tiles load'},
] as const;

export function DeviceControls({
  platform: {device, apiUrl},
}: {
  platform: FakePlatform;
}): ReactNode {
  const state = useStore(device);

  function setForecastAvailability(isAvailable: boolean): void {
    void fetch(`${apiUrl}/dev/forecast`, {
      method: 'PUT',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({isAvailable}),
    });
  }

  return (
    <section>
      <h2>Phone and services</h2>
      {SWITCHES.map(({field, label}) => (
        <label key={field}>
          <input
            type="checkbox"
            checked={state[field]}
            onChange={event => device.setState({[field]: event.target.checked})}
          />{' '}
          {label}
        </label>
      ))}
      <label>
        <input
          type="checkbox"
          defaultChecked
          onChange={event => setForecastAvailability(event.target.checked)}
        />{' '}
        Forecast source answers
      </label>
      {state.sharedTexts.length > 0 && (
        <blockquote>Shared: {state.sharedTexts.at(-1)}</blockquote>
      )}
    </section>
  );
}
