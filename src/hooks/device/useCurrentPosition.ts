import {useState} from 'react';
import {getPlatform} from '../../platform/appPlatform';
import type {LocationFailure} from '../../platform/location';
import type {GeoPoint} from '../../utils/greatCircle';

/** An approximate position is kilometres off, which would falsify every distance and speed. */
export type PositionFailure = LocationFailure | 'approximate';

interface CurrentPosition {
  /** Resolves with undefined, and sets `failure`, when no precise position is available. */
  requestPosition: () => Promise<GeoPoint | undefined>;
  isLocating: boolean;
  failure: PositionFailure | undefined;
}

async function readPosition(): Promise<
  {fix: GeoPoint} | {failure: PositionFailure}
> {
  const {permissions, location} = getPlatform();
  const permission = await permissions.requestForegroundLocation();
  if (permission === 'precise') {
    return location.getPosition();
  }
  return {failure: permission === 'denied' ? 'permissionDenied' : permission};
}

export function useCurrentPosition(): CurrentPosition {
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<PositionFailure>();

  async function requestPosition(): Promise<GeoPoint | undefined> {
    setIsLocating(true);
    const result = await readPosition().finally(() => setIsLocating(false));
    setFailure('failure' in result ? result.failure : undefined);
    return 'fix' in result
      ? {lat: result.fix.lat, lng: result.fix.lng}
      : undefined;
  }

  return {requestPosition, isLocating, failure};
}
