import {captureException, init, setUser} from '@sentry/react-native';
import type {CrashReporter} from '../device';

/** Reports nothing when `dsn` is empty. */
export function createCrashReporter(dsn: string): CrashReporter {
  init({
    dsn,
    enabled: dsn !== '',
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs and console text, which can contain coordinates.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
  });
  return {
    setUserId: id => setUser(id === null ? null : {id}),
    reportError(error) {
      captureException(error);
    },
  };
}
