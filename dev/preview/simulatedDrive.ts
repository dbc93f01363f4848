import {useVenueNavigationStore} from '../../src/store/venueNavigation/navigationStore';
import {getPathPosition} from '../../src/utils/routePath';
import type {FakeLocationService} from '../fakes/fakeLocation';

const FIX_INTERVAL_MS = 250;
const ACCURACY_M = 8;
/** About 70 m west at the latitude of the sample data. */
const DETOUR_STEP_DEG = -0.0008;
const DETOUR_FIX_COUNT = 4;

/** Moves the fake position along the active route at `speedMps`. Returns a function that stops it. */
export function startSimulatedDrive(
  {store}: FakeLocationService,
  speedMps: number,
): () => void {
  const timer = setInterval(() => {
    const guidance = useVenueNavigationStore.getState().session?.guidance;
    if (guidance) {
      const {point, segment} = getPathPosition(
        guidance.segments,
        guidance.position.offsetM + (speedMps * FIX_INTERVAL_MS) / 1000,
      );
      store.setState({
        fix: {...point, accuracyM: ACCURACY_M, headingDeg: segment.bearingDeg},
      });
    }
  }, FIX_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function simulateDetour({store}: FakeLocationService): void {
  for (let index = 0; index < DETOUR_FIX_COUNT; index++) {
    store.setState(({fix}) => ({
      fix: {...fix, lng: fix.lng + DETOUR_STEP_DEG, headingDeg: 270},
    }));
  }
}
