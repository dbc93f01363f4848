import type {Route} from './http/route.js';
import {arrivalRoutes} from './modules/arrivals/routes.js';
import {authRoutes} from './modules/auth/routes.js';
import {careerRoutes} from './modules/careers/routes.js';
import {claimRoutes} from './modules/claims/routes.js';
import {entryRoutes} from './modules/entries/routes.js';
import {feedRoutes} from './modules/feed/routes.js';
import {followRoutes} from './modules/follows/routes.js';
import {healthRoutes} from './modules/health/routes.js';
import {importRoutes} from './modules/imports/routes.js';
import {lineRoutes} from './modules/lines/routes.js';
import {moderationRoutes} from './modules/moderation/routes.js';
import {myRaceRoutes} from './modules/myRaces/routes.js';
import {newsRoutes} from './modules/news/routes.js';
import {notificationRoutes} from './modules/notifications/routes.js';
import {organizerRoutes} from './modules/organizers/routes.js';
import {pigeonRoutes} from './modules/pigeons/routes.js';
import {raceRoutes} from './modules/races/routes.js';
import {resultRoutes} from './modules/results/routes.js';
import {routingRoutes} from './modules/routing/routes.js';
import {trainingReleaseRoutes} from './modules/trainingReleases/routes.js';
import {uploadRoutes} from './modules/uploads/routes.js';
import {userRoutes} from './modules/users/routes.js';
import {weatherRoutes} from './modules/weather/routes.js';

// Express matches routes in order, so the ones that carry race-day traffic come first.
export const routes: Route[] = [
  ...resultRoutes,
  ...raceRoutes,
  ...myRaceRoutes,
  ...arrivalRoutes,
  ...importRoutes,
  ...entryRoutes,
  ...claimRoutes,
  ...followRoutes,
  ...pigeonRoutes,
  ...careerRoutes,
  ...notificationRoutes,
  ...organizerRoutes,
  ...newsRoutes,
  ...weatherRoutes,
  ...lineRoutes,
  ...trainingReleaseRoutes,
  ...feedRoutes,
  ...moderationRoutes,
  ...uploadRoutes,
  ...routingRoutes,
  ...authRoutes,
  ...userRoutes,
  ...healthRoutes,
];
