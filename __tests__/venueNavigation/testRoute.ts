import type {DrivingRoute} from '../../src/services/api/generated';

const METERS_PER_DEGREE = 111_195.08;

/** Returns a point near latitude 0 and longitude 0, where both degrees have the same length. */
export function createPoint(eastM: number, northM: number) {
  return {lat: northM / METERS_PER_DEGREE, lng: eastM / METERS_PER_DEGREE};
}

export const VENUE = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Jingyun One-Loft',
  addressText: '18 Chaobai Road',
  city: 'Tongzhou',
  ...createPoint(500, 1500),
};

/** From (0, 0): 1000 m north, 500 m east, then 500 m north to the venue. */
export const ROUTE: DrivingRoute = {
  points: [
    createPoint(0, 0),
    createPoint(0, 1000),
    createPoint(500, 1000),
    createPoint(500, 1500),
  ],
  distanceM: 2000,
  etaS: 720,
  steps: [
    {
      maneuver: 'depart',
      instruction: 'Head north',
      roadName: '',
      pointIndex: 0,
      distanceM: 1000,
      durationS: 240,
    },
    {
      maneuver: 'right',
      instruction: 'Turn right onto Xiji Road',
      roadName: 'Xiji Road',
      pointIndex: 1,
      distanceM: 500,
      durationS: 240,
    },
    {
      maneuver: 'left',
      instruction: 'Turn left onto Chaobai Road',
      roadName: 'Chaobai Road',
      pointIndex: 2,
      distanceM: 500,
      durationS: 240,
    },
    {
      maneuver: 'arrive',
      instruction: 'Arrive at the venue',
      roadName: 'Chaobai Road',
      pointIndex: 3,
      distanceM: 0,
      durationS: 0,
    },
  ],
};
