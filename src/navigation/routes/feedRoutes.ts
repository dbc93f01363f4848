import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import type {RouteTable} from '../routeTable';

export type FeedParamList = {
  Compose: {pigeonId?: string; text?: string; actionId?: string} | undefined;
  PostDetail: {postId: string};
  UserProfile: {userId: string};
  EditProfile: {actionId?: string} | undefined;
  BlockedUsers: undefined;
  CommunityRules: undefined;
  PrivacyNotice: undefined;
};

export const feedRoutes: RouteTable<FeedParamList> = {
  Compose: {screen: NotFoundScreen, path: 'compose', access: 'user'},
  PostDetail: {screen: NotFoundScreen, path: 'posts/:postId'},
  UserProfile: {screen: NotFoundScreen, path: 'users/:userId'},
  EditProfile: {screen: NotFoundScreen, path: 'me/edit', access: 'user'},
  BlockedUsers: {screen: NotFoundScreen, path: 'me/blocked', access: 'user'},
  CommunityRules: {screen: NotFoundScreen, path: 'rules'},
  PrivacyNotice: {screen: NotFoundScreen, path: 'privacy'},
};
