import {createAccountApi} from './accountApi';
import {createConsoleApi} from './consoleApi';
import {createFeedApi} from './feedApi';
import {createImportApi} from './importApi';
import {createLineApi} from './lineApi';
import {createMyRaceApi} from './myRaceApi';
import {createNotificationApi} from './notificationApi';
import {createOrganizerApi} from './organizerApi';
import {createPigeonApi} from './pigeonApi';
import {createRaceApi} from './raceApi';
import {createRoutingApi} from './routingApi';
import {createWeatherApi} from './weatherApi';

/** An in-memory server for Jest. Each area holds records, which tests fill and read, and applies no rules. */
export interface FakeApi {
  account: ReturnType<typeof createAccountApi>;
  races: ReturnType<typeof createRaceApi>;
  console: ReturnType<typeof createConsoleApi>;
  imports: ReturnType<typeof createImportApi>;
  pigeons: ReturnType<typeof createPigeonApi>;
  myRaces: ReturnType<typeof createMyRaceApi>;
  notifications: ReturnType<typeof createNotificationApi>;
  organizers: ReturnType<typeof createOrganizerApi>;
  weather: ReturnType<typeof createWeatherApi>;
  lines: ReturnType<typeof createLineApi>;
  feed: ReturnType<typeof createFeedApi>;
  routing: ReturnType<typeof createRoutingApi>;
}

export function createFakeApi(): FakeApi {
  const races = createRaceApi();
  const notifications = createNotificationApi();
  return {
    account: createAccountApi(),
    races,
    console: createConsoleApi(races.records),
    imports: createImportApi(races.records),
    pigeons: createPigeonApi(),
    myRaces: createMyRaceApi(notifications.records),
    notifications,
    organizers: createOrganizerApi(),
    weather: createWeatherApi(),
    lines: createLineApi(),
    feed: createFeedApi(),
    routing: createRoutingApi(),
  };
}
