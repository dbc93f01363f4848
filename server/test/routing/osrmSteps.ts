import type {OsrmStep} from '../../src/clients/routingClient.js';

export function createOsrmStep(fields: Partial<OsrmStep> = {}): OsrmStep {
  return {
    name: 'Xiji Road',
    distance: 85.4,
    duration: 10.4,
    geometry: {
      coordinates: [
        [116.7, 39.701],
        [116.701, 39.701],
      ],
    },
    maneuver: {type: 'turn', modifier: 'right'},
    ...fields,
  };
}

/** North, then right. As in OSRM, the arrival's geometry is its point twice. */
export const OSRM_STEPS = [
  createOsrmStep({
    name: 'Yunhe Road',
    distance: 111.3,
    duration: 20.3,
    geometry: {
      coordinates: [
        [116.7, 39.7],
        [116.7, 39.7005],
        [116.7, 39.701],
      ],
    },
    maneuver: {type: 'depart', bearing_after: 0},
  }),
  createOsrmStep(),
  createOsrmStep({
    distance: 0,
    duration: 0,
    geometry: {
      coordinates: [
        [116.701, 39.701],
        [116.701, 39.701],
      ],
    },
    maneuver: {type: 'arrive'},
  }),
];
