import {z} from 'zod';
import {defineRoute} from '../../http/route.js';

const getHealthRoute = defineRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the database answers',
  access: 'public',
  response: z.object({status: z.literal('ok')}),
  async handler(_input, {database}) {
    await database.query('SELECT 1');
    return {status: 'ok' as const};
  },
});

export const healthRoutes = [getHealthRoute];
