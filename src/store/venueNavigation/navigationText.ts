import {t} from 'i18next';
import {formatDuration, formatInstant} from '../../services/timeFormat';
import {computeDistanceM} from '../../utils/greatCircle';
import {formatKilometers} from '../../utils/numberFormat';
import {
  computeRemainingM,
  computeRemainingMs,
  getUpcomingSteps,
  type GuidanceStep,
} from './guidance';
import {getStatus} from './navigationRules';
import type {NavigationSession} from './navigationSession';

interface GuidanceText {
  title: string;
  detail: string;
  /** The maneuver that the text describes, and the one after it. */
  nextStep?: GuidanceStep;
  followingStep?: GuidanceStep;
}

/** Returns "80 m", "350 m", "8.4 km" or "126 km": coarser with distance, so the figure does not flicker. */
export function formatRoadDistance(distanceM: number): string {
  const incrementM = distanceM < 200 ? 10 : 50;
  const roundedM = Math.round(distanceM / incrementM) * incrementM;
  return roundedM < 1000
    ? `${roundedM} ${t('units.m')}`
    : `${formatKilometers(distanceM, distanceM < 100_000 ? 1 : 0)} ${t('units.km')}`;
}

/** Returns the next maneuver and its distance, or the reason why there is none. */
export function describeGuidance(session: NavigationSession): GuidanceText {
  const {guidance, fix, venue} = session;
  const status = getStatus(session);
  const [nextStep, followingStep] = guidance ? getUpcomingSteps(guidance) : [];
  if (status === 'guiding' && guidance && nextStep) {
    return {
      title: formatRoadDistance(nextStep.offsetM - guidance.position.offsetM),
      detail: nextStep.instruction,
      nextStep,
      followingStep,
    };
  }
  // No maneuver remains when the user has passed the route's end and is leaving the venue.
  const textKey = status === 'guiding' ? 'pastRouteEnd' : status;
  return {
    title: t(`navigation.status.${textKey}.title`),
    detail: t(`navigation.status.${textKey}.detail`, {
      distance: formatRoadDistance(computeDistanceM(fix ?? venue, venue)),
    }),
  };
}

/** Returns what remains of the route, or undefined when nothing does. */
export function describeRemainingTrip(
  session: NavigationSession,
): {duration: string; distance: string; arrivalTime: string} | undefined {
  const {guidance, nowMs} = session;
  if (!guidance || getStatus(session) === 'pastRouteEnd') {
    return undefined;
  }
  const remainingMs = computeRemainingMs(guidance);
  return {
    duration: formatDuration(Math.max(60_000, remainingMs)),
    distance: formatRoadDistance(computeRemainingM(guidance)),
    arrivalTime: formatInstant(nowMs + remainingMs, 'time'),
  };
}
