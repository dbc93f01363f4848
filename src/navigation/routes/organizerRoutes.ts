import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import {OrganizerApplicationScreen} from '../../screens/organizers/OrganizerApplicationScreen';
import {OrganizerProfileFormScreen} from '../../screens/organizers/OrganizerProfileFormScreen';
import type {RouteTable} from '../routeTable';

export type OrganizerParamList = {
  OrganizerDirectory: undefined;
  OrganizerDetail: {organizerId: string};
  OrganizerApplication: undefined;
  OrganizerProfileForm: undefined;
  NewsList: undefined;
  NewsDetail: {newsId: string};
  ConsoleNews: undefined;
  NewsForm: {newsId?: string} | undefined;
};

export const organizerRoutes: RouteTable<OrganizerParamList> = {
  OrganizerDirectory: {screen: NotFoundScreen, path: 'organizers'},
  OrganizerDetail: {screen: NotFoundScreen, path: 'organizers/:organizerId'},
  OrganizerApplication: {
    screen: OrganizerApplicationScreen,
    path: 'me/organizer-application',
    access: 'user',
  },
  OrganizerProfileForm: {
    screen: OrganizerProfileFormScreen,
    path: 'console/profile',
    access: 'organizer',
  },
  NewsList: {screen: NotFoundScreen, path: 'news'},
  NewsDetail: {screen: NotFoundScreen, path: 'news/:newsId'},
  ConsoleNews: {
    screen: NotFoundScreen,
    path: 'console/news',
    access: 'organizer',
  },
  NewsForm: {
    screen: NotFoundScreen,
    path: 'console/news/edit',
    access: 'organizer',
  },
};
