import {z} from 'zod';
import {
  createQueryNumberSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.js';

const routePointSchema = z.object({lat: latitudeSchema, lng: longitudeSchema});

const pointParameterSchema = z
  .string()
  .regex(
    /^-?\d+(\.\d+)?, ?-?\d+(\.\d+)?$/,
    'must be "lat,lng" in decimal degrees',
  )
  .transform(text => {
    const [lat, lng] = text.split(',');
    return {lat: Number(lat), lng: Number(lng)};
  })
  .pipe(routePointSchema);

export const routeQuerySchema = z.object({
  from: pointParameterSchema.describe('The start, as lat,lng.'),
  to: pointParameterSchema.describe('The destination, as lat,lng.'),
  headingDeg: createQueryNumberSchema(z.number().min(0).max(360))
    .optional()
    .describe('The direction of travel at the start, clockwise from north.'),
  language: languageSchema.default('en'),
});

const maneuverSchema = z
  .enum([
    'depart',
    'straight',
    'slightLeft',
    'left',
    'sharpLeft',
    'slightRight',
    'right',
    'sharpRight',
    'uTurn',
    'roundabout',
    'arrive',
  ])
  .meta({id: 'Maneuver'});

const routeStepSchema = z
  .object({
    maneuver: maneuverSchema,
    instruction: z.string(),
    roadName: z.string().describe('Empty for a road without a name.'),
    pointIndex: z.int().describe('The index of the maneuver in `points`.'),
    distanceM: z.int().describe('From this maneuver to the next.'),
    durationS: z.int().describe('From this maneuver to the next.'),
  })
  .meta({id: 'RouteStep'});

export const drivingRouteSchema = z
  .object({
    points: z
      .array(routePointSchema)
      .describe('Starts and ends on a road, up to 5 km from `from` and `to`.'),
    distanceM: z.int(),
    etaS: z.int().describe('The driving time, without live traffic.'),
    steps: z.array(routeStepSchema),
  })
  .meta({id: 'DrivingRoute'});

export type Maneuver = z.infer<typeof maneuverSchema>;
export type RouteStep = z.infer<typeof routeStepSchema>;
export type DrivingRoute = z.infer<typeof drivingRouteSchema>;
