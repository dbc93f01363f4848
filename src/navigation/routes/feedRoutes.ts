import {ComposeScreen} from '../../screens/feed/ComposeScreen';
import {PhotoViewerScreen} from '../../screens/feed/PhotoViewerScreen';
import {PostDetailScreen} from '../../screens/feed/PostDetailScreen';
import {UserProfileScreen} from '../../screens/profile/UserProfileScreen';
import type {RouteTable} from '../routeTable';

export type FeedParamList = {
  Compose: {pigeonId?: string; text?: string; actionId?: string} | undefined;
  PostDetail: {postId: string; actionId?: string};
  /** `photos` holds the relative URLs of uploads. */
  PhotoViewer: {photos: string[]; initialIndex?: number};
  UserProfile: {userId: string};
};

/** Each URL is appended to the API's address, where any other text could name a different host. */
function parseUploadUrls(text: string): string[] {
  return text.split(',').filter(url => url.startsWith('/uploads/'));
}

export const feedRoutes: RouteTable<FeedParamList> = {
  Compose: {screen: ComposeScreen, path: 'compose', access: 'user'},
  PostDetail: {screen: PostDetailScreen, path: 'posts/:postId'},
  PhotoViewer: {
    screen: PhotoViewerScreen,
    path: 'photos/:photos/:initialIndex?',
    parse: {photos: parseUploadUrls, initialIndex: Number},
  },
  UserProfile: {screen: UserProfileScreen, path: 'users/:userId'},
};
