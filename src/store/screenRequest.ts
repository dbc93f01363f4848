import type {GeoPoint} from '../utils/greatCircle';

/** Carries a screen's result back to the code that opened it, since route parameters cannot hold a callback. */
interface ScreenRequest<Result> {
  /** Resolves with undefined when the screen closes without a result. */
  waitForResult(): Promise<Result | undefined>;
  settleRequest(result: Result | undefined): void;
}

function createScreenRequest<Result>(): ScreenRequest<Result> {
  let resolveRequest: ((result: Result | undefined) => void) | undefined;
  return {
    waitForResult() {
      resolveRequest?.(undefined);
      return new Promise(resolve => {
        resolveRequest = resolve;
      });
    },
    settleRequest: result => resolveRequest?.(result),
  };
}

/** The result is the id of the user who signed in. */
export const signInRequest = createScreenRequest<string>();
export const pointRequest = createScreenRequest<GeoPoint>();
