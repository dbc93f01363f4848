import type {ReactNode} from 'react';
import type {FakePlatform} from '../fakes/fakePlatform';

export function PushControls(_props: {platform: FakePlatform}): ReactNode {
  return null;
}
