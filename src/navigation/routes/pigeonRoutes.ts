import {MyPigeonsScreen} from '../../screens/pigeons/MyPigeonsScreen';
import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import {PigeonFormScreen} from '../../screens/pigeons/PigeonFormScreen';
import type {RouteTable} from '../routeTable';

export type PigeonParamList = {
  MyPigeons: undefined;
  PigeonForm: {pigeonId?: string; actionId?: string} | undefined;
  PigeonDetail: {ringNumber: string};
  RingSearch: undefined;
  Inbox: undefined;
};

export const pigeonRoutes: RouteTable<PigeonParamList> = {
  MyPigeons: {screen: MyPigeonsScreen, path: 'pigeons', access: 'user'},
  PigeonForm: {screen: PigeonFormScreen, path: 'pigeons/edit', access: 'user'},
  PigeonDetail: {screen: NotFoundScreen, path: 'rings/:ringNumber'},
  RingSearch: {screen: NotFoundScreen, path: 'rings'},
  Inbox: {screen: NotFoundScreen, path: 'inbox', access: 'user'},
};
