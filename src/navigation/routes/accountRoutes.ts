import type {PointPurpose} from '../../hooks/forms/usePickPoint';
import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import {PointPickerScreen} from '../../screens/pointPicker/PointPickerScreen';
import {SignInScreen} from '../../screens/signIn/SignInScreen';
import type {RouteTable} from '../routeTable';

export type AccountParamList = {
  SignIn: undefined;
  PointPicker: {purpose: PointPurpose; lat?: number; lng?: number};
  NotFound: undefined;
};

export const accountRoutes: RouteTable<AccountParamList> = {
  SignIn: {screen: SignInScreen, path: 'sign-in'},
  PointPicker: {
    screen: PointPickerScreen,
    path: 'pick-point/:purpose',
    parse: {lat: Number, lng: Number},
  },
  NotFound: {screen: NotFoundScreen, path: '*'},
};
