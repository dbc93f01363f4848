import {z} from 'zod';
import type {GeoPoint} from '../modules/geometry/greatCircle.js';

/** Without a radius OSRM snaps any point on Earth to the nearest road of its extract. */
const SNAPPING_RADIUS_M = 5000;
const HEADING_TOLERANCE_DEG = 90;
const DEFAULT_TIMEOUT_MS = 8000;
const NO_ROUTE_CODES = ['NoRoute', 'NoSegment'];

// Loose objects keep the optional fields that osrm-text-instructions reads, such as ref and destinations.
const osrmStepSchema = z.looseObject({
  name: z.string(),
  distance: z.number(),
  duration: z.number(),
  geometry: z.object({
    coordinates: z.array(z.tuple([z.number(), z.number()])).min(1),
  }),
  maneuver: z.looseObject({type: z.string(), modifier: z.string().nullish()}),
});

const osrmResponseSchema = z.object({
  code: z.string(),
  routes: z
    .array(
      z.object({
        legs: z.array(z.object({steps: z.array(osrmStepSchema).min(2)})),
      }),
    )
    .optional(),
});

/** Units are metres and seconds, coordinates are longitude first, and the maneuver is at the step's start. */
export type OsrmStep = z.infer<typeof osrmStepSchema>;

export interface RouteRequest {
  from: GeoPoint;
  to: GeoPoint;
  /** The direction of travel at `from`, which selects the carriageway. */
  headingDeg?: number;
}

export interface RoutingClient {
  /** Resolves with undefined when no road joins the points, and rejects when the service fails. */
  fetchSteps(request: RouteRequest): Promise<OsrmStep[] | undefined>;
}

/** Fixed notation, because OSRM does not parse an exponent. */
function formatCoordinate({lat, lng}: GeoPoint): string {
  return `${lng.toFixed(6)},${lat.toFixed(6)}`;
}

function createRouteUrl(
  baseUrl: string,
  {from, to, headingDeg}: RouteRequest,
): string {
  const coordinates = `${formatCoordinate(from)};${formatCoordinate(to)}`;
  const parameters = [
    'steps=true',
    'geometries=geojson',
    // The steps already hold the full geometry.
    'overview=false',
    `radiuses=${SNAPPING_RADIUS_M};${SNAPPING_RADIUS_M}`,
  ];
  if (headingDeg !== undefined) {
    parameters.push(
      `bearings=${Math.round(headingDeg) % 360},${HEADING_TOLERANCE_DEG};`,
    );
  }
  return `${baseUrl.replace(/\/$/, '')}/route/v1/driving/${coordinates}?${parameters.join('&')}`;
}

export function createOsrmClient({
  url,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: {
  url: string;
  timeoutMs?: number;
}): RoutingClient {
  return {
    async fetchSteps(request) {
      const response = await fetch(createRouteUrl(url, request), {
        signal: AbortSignal.timeout(timeoutMs),
      });
      // OSRM sends every error code, NoRoute included, with status 400.
      if (response.status !== 200 && response.status !== 400) {
        await response.body?.cancel();
        throw new Error(`OSRM responded with status ${response.status}`);
      }
      const {code, routes} = osrmResponseSchema.parse(await response.json());
      if (NO_ROUTE_CODES.includes(code)) {
        return undefined;
      }
      const steps = routes?.[0]?.legs.flatMap(leg => leg.steps);
      if (!steps) {
        throw new Error(`OSRM responded with code ${code} and no route`);
      }
      return steps;
    },
  };
}
