import {InboxScreen} from '../../screens/inbox/InboxScreen';
import {MyPigeonsScreen} from '../../screens/pigeons/MyPigeonsScreen';
import {PigeonDetailScreen} from '../../screens/pigeons/PigeonDetailScreen';
import {PigeonFormScreen} from '../../screens/pigeons/PigeonFormScreen';
import {RingSearchScreen} from '../../screens/pigeons/RingSearchScreen';
import type {RouteTable} from '../routeTable';

export type PigeonParamList = {
  MyPigeons: undefined;
  PigeonForm:
    {pigeonId?: string; actionId?: string; ringNumber?: string} | undefined;
  PigeonDetail: {ringNumber: string; pigeonId?: string};
  RingSearch: undefined;
  Inbox: undefined;
};

export const pigeonRoutes: RouteTable<PigeonParamList> = {
  MyPigeons: {screen: MyPigeonsScreen, path: 'pigeons', access: 'user'},
  PigeonForm: {screen: PigeonFormScreen, path: 'pigeons/edit', access: 'user'},
  PigeonDetail: {screen: PigeonDetailScreen, path: 'rings/:ringNumber'},
  RingSearch: {screen: RingSearchScreen, path: 'rings'},
  Inbox: {screen: InboxScreen, path: 'inbox', access: 'user'},
};
