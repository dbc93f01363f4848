import {useEffect, useState, type ReactNode} from 'react';
import {useStore} from 'zustand';
import type {FakePlatform} from '../fakes/fakePlatform';
import {simulateDetour, startSimulatedDrive} from './simulatedDrive';

const FOREGROUND_PERMISSIONS = {
  Precise: 'precise',
  Approximate: 'approximate',
  Denied: 'denied',
} as const;
const BACKGROUND_PERMISSIONS = {
  'Not asked': 'requestable',
  Allowed: 'granted',
  Denied: 'blocked',
} as const;
const FAILURES = {
  Good: undefined,
  'No signal': 'unavailable',
  'Turned off': 'servicesOff',
} as const;
const SPEEDS_MPS = {Parked: 0, '70 km/h': 19.4, 'Fast-forward': 300};

interface SelectFieldProps<Value> {
  label: string;
  /** Values by their visible name. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const names = Object.keys(options);
  return (
    <label>
      {label}{' '}
      <select
        value={names.find(name => options[name] === value)}
        onChange={event => onChange(options[event.target.value] as Value)}>
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

export function LocationControls({
  platform: {location, device},
}: {
  platform: FakePlatform;
}): ReactNode {
  const {store} = location;
  const state = useStore(store);
  const [speedMps, setSpeedMps] = useState(0);
  useEffect(
    () => (speedMps > 0 ? startSimulatedDrive(location, speedMps) : undefined),
    [location, speedMps],
  );

  function leaveRoute(): void {
    setSpeedMps(0);
    simulateDetour(location);
  }

  function advanceClock(minutes: number): void {
    device.setState(({clockOffsetMs}) => ({
      clockOffsetMs: clockOffsetMs + minutes * 60_000,
    }));
  }

  return (
    <section>
      <h2>Location: {state.watchCount > 0 ? 'in use' : 'not in use'}</h2>
      <SelectField
        label="Permission"
        options={FOREGROUND_PERMISSIONS}
        value={state.foregroundPermission}
        onChange={foregroundPermission =>
          store.setState({foregroundPermission})
        }
      />
      <SelectField
        label="In the background"
        options={BACKGROUND_PERMISSIONS}
        value={state.backgroundPermission}
        onChange={backgroundPermission =>
          store.setState({backgroundPermission})
        }
      />
      <SelectField
        label="GPS"
        options={FAILURES}
        value={state.failure}
        onChange={failure => store.setState({failure})}
      />
      <SelectField
        label="Drive the route"
        options={SPEEDS_MPS}
        value={speedMps}
        onChange={setSpeedMps}
      />
      <button onClick={leaveRoute}>Leave the route</button>{' '}
      <button
        onClick={() => store.setState({fix: store.getInitialState().fix})}>
        Reset position
      </button>{' '}
      <button onClick={() => advanceClock(15)}>Skip 15 min</button>{' '}
      <button onClick={() => advanceClock(180)}>Skip 3 h</button>
      {state.mapAppAddresses.length > 0 && (
        <blockquote>Map app opened: {state.mapAppAddresses.at(-1)}</blockquote>
      )}
    </section>
  );
}
