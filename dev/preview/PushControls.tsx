import type {ReactNode} from 'react';
import {
  listRaces,
  type InboxNotification,
} from '../../src/services/api/generated';
import {zInboxNotification} from '../../src/services/api/generated/zod.gen';
import {convertToPushMessage} from '../../src/services/pushMessages';
import type {FakePlatform} from '../fakes/fakePlatform';

export function PushControls({platform}: {platform: FakePlatform}): ReactNode {
  /** The message names a stored race, so that a press opens a real screen. It is not added to the inbox. */
  async function emitScriptedMessage(
    kind: InboxNotification['kind'],
  ): Promise<void> {
    const {data} = await listRaces({query: {status: 'live', limit: 1}});
    for (const {id, name, releaseAt, utcOffset} of data.items) {
      platform.push.emitMessage(
        convertToPushMessage({
          kind,
          raceId: id,
          raceName: name,
          releaseAt,
          utcOffset,
          pigeonCount: 1,
          pigeonLabels: ['Silver Arrow'],
          bestRank: 4,
        }),
      );
    }
  }

  return (
    <section>
      <h2>Scripted push for the live race</h2>
      {zInboxNotification.shape.kind.options.map(kind => (
        <span key={kind}>
          <button onClick={() => void emitScriptedMessage(kind)}>
            {kind}
          </button>{' '}
        </span>
      ))}
    </section>
  );
}
