import type {PointPurpose} from '../../hooks/forms/usePickPoint';
import {CommunityRulesScreen} from '../../screens/legal/CommunityRulesScreen';
import {PrivacyNoticeScreen} from '../../screens/legal/PrivacyNoticeScreen';
import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import {PointPickerScreen} from '../../screens/pointPicker/PointPickerScreen';
import {BlockedUsersScreen} from '../../screens/profile/BlockedUsersScreen';
import {DeleteAccountScreen} from '../../screens/profile/DeleteAccountScreen';
import {EditProfileScreen} from '../../screens/profile/EditProfileScreen';
import {SignInScreen} from '../../screens/signIn/SignInScreen';
import type {RouteTable} from '../routeTable';

export type AccountParamList = {
  SignIn: undefined;
  EditProfile: {actionId?: string} | undefined;
  DeleteAccount: undefined;
  BlockedUsers: undefined;
  CommunityRules: undefined;
  PrivacyNotice: undefined;
  PointPicker: {purpose: PointPurpose; lat?: number; lng?: number};
  NotFound: undefined;
};

export const accountRoutes: RouteTable<AccountParamList> = {
  SignIn: {screen: SignInScreen, path: 'sign-in'},
  EditProfile: {screen: EditProfileScreen, path: 'me/edit', access: 'user'},
  DeleteAccount: {
    screen: DeleteAccountScreen,
    path: 'me/delete',
    access: 'user',
  },
  BlockedUsers: {
    screen: BlockedUsersScreen,
    path: 'me/blocked',
    access: 'user',
  },
  CommunityRules: {screen: CommunityRulesScreen, path: 'rules'},
  PrivacyNotice: {screen: PrivacyNoticeScreen, path: 'privacy'},
  PointPicker: {
    screen: PointPickerScreen,
    path: 'pick-point/:purpose',
    parse: {lat: Number, lng: Number},
  },
  NotFound: {screen: NotFoundScreen, path: '*'},
};
