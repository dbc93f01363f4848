import type {ReactNode} from 'react';
import type {FakePlatform} from '../fakes/fakePlatform';

export function NotificationControls(_props: {
  platform: FakePlatform;
}): ReactNode {
  return null;
}
