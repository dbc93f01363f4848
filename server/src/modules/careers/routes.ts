import {z} from 'zod';
import {defineRoute} from '../../http/route.js';
import {getRingKey} from '../rings/ringNumber.js';
import {ringNumberSchema} from '../rings/schemas.js';
import {listCareerRaces} from './queries.js';
import {careerSchema} from './schemas.js';

const getCareerRoute = defineRoute({
  method: 'get',
  path: '/rings/:ringNumber/career',
  operationId: 'getCareer',
  summary: "Get a ring's public history under every organizer",
  access: 'public',
  params: z.object({ringNumber: ringNumberSchema}),
  response: careerSchema,
  handler: async ({params: {ringNumber}}, {database}) => ({
    ringNumber,
    races: await listCareerRaces(database, getRingKey(ringNumber)),
  }),
});

export const careerRoutes = [getCareerRoute];
