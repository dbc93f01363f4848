import fc from 'fast-check';
import {HttpResponse} from 'msw';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {createPigeon} from '../../dev/api/pigeonApi';
import {enqueueAction} from '../../src/store/actionQueue/actionQueueStore';
import {replayActions} from '../../src/store/actionQueue/replayActions';
import {clearSession, getUserId} from '../../src/store/sessionStore';
import {apiServer, platform} from '../support/environment';
import {
  createSavePigeonAction,
  launchStores,
  signInUser,
} from '../support/queueHarness';

const USER_IDS = ['first', 'second'];
const stepArbitrary = fc.constantFrom(
  'enqueue',
  'enqueue',
  'replay',
  'toggleOnline',
  'restart',
  'switchAccount',
);
const outcomeArbitrary = fc.constantFrom(
  'success',
  'lostRequest',
  'lostResponse',
  'serverError',
  'unauthorized',
);

/** Answers with `outcomes`, then with success. Returns the writes that took effect, by user id. */
function startUnreliableServer(outcomes: string[]) {
  const appliedIds = {first: [], second: []};
  const remainingOutcomes = [...outcomes];
  apiServer.use(
    handleOperation('put', '/me/pigeons/{id}', ({path, request}) => {
      const outcome = remainingOutcomes.shift();
      switch (outcome) {
        case 'lostRequest':
          return HttpResponse.error();
        case 'serverError':
          return createProblemResponse(503, 'serviceUnavailable');
        case 'unauthorized':
          return createProblemResponse(401, 'unauthorized');
      }
      const userWrites =
        appliedIds[
          request.headers.get('Authorization').replace('Bearer token-', '')
        ];
      // An immediate repeat of a PUT changes nothing; a repeat after another write would be a second effect.
      if (userWrites.at(-1) !== path.id) {
        userWrites.push(path.id);
      }
      return outcome === 'lostResponse'
        ? HttpResponse.error()
        : createPigeon({id: path.id});
    }),
  );
  return appliedIds;
}

/** Returns the enqueued writes, by user id. */
async function runSteps(steps: string[]) {
  const enqueuedIds = {first: [], second: []};
  await signInUser('first');
  for (const [index, step] of steps.entries()) {
    const userId = getUserId();
    if (step === 'enqueue' && userId) {
      enqueuedIds[userId].push(`pigeon-${index}`);
      await enqueueAction(createSavePigeonAction(`pigeon-${index}`));
      // Not awaited, so that the next step occurs while the request is in flight.
      void replayActions();
    } else if (step === 'replay') {
      await replayActions();
    } else if (step === 'toggleOnline') {
      platform.device.setState(state => ({isOnline: !state.isOnline}));
    } else if (step === 'restart') {
      await replayActions();
      await launchStores();
    } else if (step === 'switchAccount') {
      await clearSession();
      await signInUser(userId === 'first' ? 'second' : 'first');
    }
  }
  return enqueuedIds;
}

async function drainQueue(attemptCount: number) {
  platform.device.setState({isOnline: true});
  for (const userId of USER_IDS.flatMap(id => Array(attemptCount).fill(id))) {
    await signInUser(userId);
    await replayActions();
  }
}

it('applies each action once, in order and under its own account, through any sequence of faults', async () => {
  await launchStores();
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 10, maxLength: 30}),
      fc.array(outcomeArbitrary, {maxLength: 8}),
      async (steps, outcomes) => {
        const appliedIds = startUnreliableServer(outcomes);

        const enqueuedIds = await runSteps(steps);
        await drainQueue(outcomes.length + 1);

        expect(appliedIds).toEqual(enqueuedIds);
      },
    ),
    {seed: 20270108, numRuns: 60},
  );
});
