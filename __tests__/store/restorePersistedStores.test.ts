import type * as actionQueueStore from '../../src/store/actionQueue/actionQueueStore';
import {platform} from '../support/environment';
import {launchStores} from '../support/queueHarness';

it('restores a store that is first required after the launch, as under Metro', async () => {
  await platform.keyValueStorage.setItem(
    'actionQueue',
    '{"version":1,"state":{"actions":[{"id":"1"}]}}',
  );

  await launchStores();

  const {listActions} = jest.requireActual<typeof actionQueueStore>(
    '../../src/store/actionQueue/actionQueueStore',
  );
  expect(listActions()).toEqual([{id: '1'}]);
});
