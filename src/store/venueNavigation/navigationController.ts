import {getPlatform} from '../../platform/appPlatform';
import type {Unsubscribe} from '../../platform/device';
import type {PositionFix} from '../../platform/location';
import {
  cancelNotifications,
  CONTINUE_ACTION_ID,
  showOutcomeAlert,
  STOP_ACTION_ID,
  updateNotifications,
} from './navigationNotifications';
import {
  findEnding,
  isPaused,
  SESSION_TIMEOUT_MS,
  shouldRequestRoute,
  type NavigationEnding,
} from './navigationRules';
import {
  applyPosition,
  applyRoute,
  createSession,
  type NavigationSession,
  type SessionUpdate,
  type Venue,
} from './navigationSession';
import {sessionRecordStore, useVenueNavigationStore} from './navigationStore';
import {createPositionWatch} from './positionWatch';
import {fetchRoute} from './routeRequest';

const CLOCK_INTERVAL_MS = 5000;

// These belong to the session, not to a component: Android can unmount the app while navigation runs.
const positionWatch = createPositionWatch(result =>
  updateSession(session => applyPosition(session, result)),
);
let subscriptions: Unsubscribe[] = [];
let routeAbortController: AbortController | undefined;

function reportError(error: unknown): void {
  getPlatform().crashReporter.reportError(error);
}

/** Every input passes through here: it reads the clock, applies the update and then acts on the rules. */
function updateSession(
  createUpdate?: (session: NavigationSession) => SessionUpdate,
): void {
  const previous = useVenueNavigationStore.getState().session;
  if (!previous) {
    return;
  }
  const current = {...previous, nowMs: getPlatform().clock.getTimeMs()};
  const session = {...current, ...createUpdate?.(current)};
  const ending = findEnding(session);
  if (ending) {
    void endNavigation(ending);
    return;
  }
  useVenueNavigationStore.setState({session});
  positionWatch.setEnabled(!isPaused(session));
  updateNotifications(session, previous).catch(reportError);
  if (session.fix && shouldRequestRoute(session)) {
    requestRoute(session.fix, session.venue).catch(reportError);
  }
}

async function requestRoute(from: PositionFix, venue: Venue): Promise<void> {
  routeAbortController = new AbortController();
  const {signal} = routeAbortController;
  updateSession(() => ({isRoutePending: true}));
  const result = await fetchRoute(from, venue, signal);
  if (signal.aborted) {
    return;
  }
  const hasRoute =
    useVenueNavigationStore.getState().session?.guidance !== undefined;
  if ('route' in result) {
    updateSession(({fix = from, nowMs}) => ({
      ...applyRoute(result.route, fix),
      isRoutePending: false,
      lastRouteResponse: {isFailure: false, timeMs: nowMs},
    }));
  } else if (result.failure === 'noRoute' && !hasRoute) {
    await endNavigation('noRoute');
  } else {
    updateSession(({nowMs}) => ({
      isRoutePending: false,
      lastRouteResponse: {isFailure: true, timeMs: nowMs},
    }));
  }
}

async function handleAppStateChange(isForeground: boolean): Promise<void> {
  updateSession(session => ({
    isForeground,
    // Movement is unknown during a pause, so the stationary period starts again.
    movedAtMs: isPaused(session) ? session.nowMs : session.movedAtMs,
  }));
  if (isForeground) {
    // The user may be returning from Settings.
    const permission =
      await getPlatform().permissions.checkBackgroundLocation();
    updateSession(() => ({isBackgroundAllowed: permission === 'granted'}));
  }
}

async function handleNotificationAction(actionId: string): Promise<void> {
  if (actionId === STOP_ACTION_ID) {
    await stopNavigation();
  } else if (actionId === CONTINUE_ACTION_ID) {
    continueNavigation();
  }
}

function subscribeToDevice(): Unsubscribe[] {
  const {appState, connectivity, notifications} = getPlatform();
  const clockTimer = setInterval(() => {
    updateSession();
    positionWatch.restartIfRefused();
  }, CLOCK_INTERVAL_MS);
  return [
    () => clearInterval(clockTimer),
    appState.subscribe(isForeground => {
      handleAppStateChange(isForeground).catch(reportError);
    }),
    connectivity.subscribe(isOnline => updateSession(() => ({isOnline}))),
    notifications.subscribeToActions(handleNotificationAction),
  ];
}

function releaseResources(): void {
  positionWatch.setEnabled(false);
  routeAbortController?.abort();
  subscriptions.forEach(unsubscribe => unsubscribe());
  subscriptions = [];
}

async function clearNotificationsAndRecord(): Promise<void> {
  await Promise.all([
    cancelNotifications(),
    sessionRecordStore.saveState({record: null}),
  ]).catch(reportError);
}

async function endNavigation(ending: NavigationEnding): Promise<void> {
  const {session} = useVenueNavigationStore.getState();
  if (!session) {
    return;
  }
  const outcome = {venue: session.venue, ending};
  releaseResources();
  useVenueNavigationStore.setState({session: undefined, outcome});
  await clearNotificationsAndRecord();
  const isUnexpected = ending === 'timedOut' || ending === 'noRoute';
  if (isUnexpected && !getPlatform().appState.isForeground()) {
    await showOutcomeAlert(ending).catch(reportError);
  }
}

/** Replaces any running session. Requires the location permission and the app in the foreground. */
export function startNavigation(
  venue: Venue,
  {isBackgroundAllowed}: {isBackgroundAllowed: boolean},
): void {
  releaseResources();
  const startedAtMs = getPlatform().clock.getTimeMs();
  const session = createSession(venue, startedAtMs, isBackgroundAllowed);
  useVenueNavigationStore.setState({session, outcome: undefined});
  sessionRecordStore
    .saveState({record: {venue, startedAtMs}})
    .catch(reportError);
  updateNotifications(session).catch(reportError);
  positionWatch.setEnabled(true);
  subscriptions = subscribeToDevice();
}

export function stopNavigation(): Promise<void> {
  return endNavigation('stopped');
}

/** Answers "Stop navigation?" with no, which starts a new stationary period. */
export function continueNavigation(): void {
  updateSession(({nowMs}) => ({movedAtMs: nowMs}));
}

/** Removes what a killed process left behind. It never restarts location without the user. */
export async function cleanUpInterruptedSession(): Promise<void> {
  const {record} = sessionRecordStore.getState();
  if (!record || useVenueNavigationStore.getState().session) {
    return;
  }
  const ageMs = getPlatform().clock.getTimeMs() - record.startedAtMs;
  if (ageMs < SESSION_TIMEOUT_MS) {
    useVenueNavigationStore.setState({
      outcome: {venue: record.venue, ending: 'interrupted'},
    });
  }
  await clearNotificationsAndRecord();
}
