import {getPlatform} from '../../platform/appPlatform';
import type {Unsubscribe} from '../../platform/device';
import type {PositionResult} from '../../platform/location';

interface PositionWatch {
  setEnabled(isEnabled: boolean): void;
  /** Restarts a watch that the system refused, since no event reports that location is allowed again. */
  restartIfRefused(): void;
}

export function createPositionWatch(
  listener: (result: PositionResult) => void,
): PositionWatch {
  let unsubscribe: Unsubscribe | undefined;
  let isRefused = false;

  function handleResult(result: PositionResult): void {
    isRefused = 'failure' in result && result.failure !== 'unavailable';
    listener(result);
  }

  function startWatch(): void {
    unsubscribe ??= getPlatform().location.watchPosition(handleResult);
  }

  function stopWatch(): void {
    unsubscribe?.();
    unsubscribe = undefined;
    isRefused = false;
  }

  return {
    setEnabled: isEnabled => (isEnabled ? startWatch() : stopWatch()),
    restartIfRefused() {
      if (isRefused) {
        stopWatch();
        startWatch();
      }
    },
  };
}
