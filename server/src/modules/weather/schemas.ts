import {z} from 'zod';
import {
  createQueryNumberSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../http/schemas.js';

const fetchedAtSchema = timestampSchema.describe(
  'When the source last confirmed the forecast.',
);

const sampleFields = {
  lat: z.number(),
  lng: z.number(),
  time: timestampSchema,
  tempC: z.number(),
  windMs: z.number(),
  windFromDeg: z.number(),
  symbol: z
    .string()
    .describe('A MET Norway symbol code, such as partlycloudy_day.'),
};

export const weatherSampleSchema = z
  .object({...sampleFields, fetchedAt: fetchedAtSchema})
  .meta({id: 'WeatherSample'});

const lineSampleSchema = z
  .object({
    ...sampleFields,
    tailwindMps: z
      .number()
      .describe("The wind along the line's bearing; a headwind is negative."),
  })
  .meta({id: 'LineSample'});

const flightHazardSchema = z
  .enum(['thunder', 'precipitation', 'fog', 'darkness'])
  .meta({id: 'FlightHazard'});

const arrivalWindowSchema = z
  .object({earliestAt: timestampSchema, latestAt: timestampSchema})
  .meta({id: 'ArrivalWindow'});

const arrivalEstimateSchema = z
  .object({
    releaseAt: timestampSchema,
    status: z.enum(['estimated', 'windTooStrong', 'beyondForecast']),
    window: arrivalWindowSchema
      .nullable()
      .describe('Null unless status is estimated.'),
    hazards: z.array(flightHazardSchema),
    meanTailwindMps: z
      .number()
      .describe('The mean over the sample points in the hour of the release.'),
    isBest: z
      .boolean()
      .describe('Marks the shortest flight without hazards of each day.'),
  })
  .meta({id: 'ArrivalEstimate'});

export const lineWeatherSchema = z
  .object({
    points: z.array(
      z.object({
        distanceM: z.int(),
        lat: z.number(),
        lng: z.number(),
        samples: z.array(lineSampleSchema),
      }),
    ),
    arrivalEstimates: z
      .array(arrivalEstimateSchema)
      .describe("One for each hour, in the order of every point's samples."),
    fetchedAt: fetchedAtSchema,
  })
  .meta({id: 'LineWeather'});

export const raceWeatherSchema = z
  .object({
    status: z
      .enum(['current', 'stored', 'beyondForecast', 'notStored'])
      .describe('A finished or cancelled race is stored or notStored.'),
    weather: lineWeatherSchema.nullable(),
    arrivalEstimate: arrivalEstimateSchema
      .nullable()
      .describe('From the release on, the stored estimate.'),
    availableAt: timestampSchema
      .nullable()
      .describe(
        'For beyondForecast, when the forecast will reach the release.',
      ),
  })
  .meta({id: 'RaceWeather'});

const periodFields = {
  from: timestampSchema.optional().describe('Defaults to the current hour.'),
  hours: createQueryNumberSchema(z.int().min(1).max(240)).default(24),
};

export const pointWeatherQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
  ...periodFields,
});

export const lineWeatherQuerySchema = z.object({
  startLat: createQueryNumberSchema(latitudeSchema),
  startLng: createQueryNumberSchema(longitudeSchema),
  endLat: createQueryNumberSchema(latitudeSchema),
  endLng: createQueryNumberSchema(longitudeSchema),
  ...periodFields,
});

export type WeatherSample = z.infer<typeof weatherSampleSchema>;
export type FlightHazard = z.infer<typeof flightHazardSchema>;
export type ArrivalEstimate = z.infer<typeof arrivalEstimateSchema>;
export type LineWeather = z.infer<typeof lineWeatherSchema>;
export type RaceWeather = z.infer<typeof raceWeatherSchema>;
