import {ConsoleNewsScreen} from '../../screens/news/ConsoleNewsScreen';
import {NewsDetailScreen} from '../../screens/news/NewsDetailScreen';
import {NewsFormScreen} from '../../screens/news/NewsFormScreen';
import {NewsListScreen} from '../../screens/news/NewsListScreen';
import {OrganizerApplicationScreen} from '../../screens/organizers/OrganizerApplicationScreen';
import {OrganizerDetailScreen} from '../../screens/organizers/OrganizerDetailScreen';
import {OrganizerDirectoryScreen} from '../../screens/organizers/OrganizerDirectoryScreen';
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
  OrganizerDirectory: {screen: OrganizerDirectoryScreen, path: 'organizers'},
  OrganizerDetail: {
    screen: OrganizerDetailScreen,
    path: 'organizers/:organizerId',
  },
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
  NewsList: {screen: NewsListScreen, path: 'news'},
  NewsDetail: {screen: NewsDetailScreen, path: 'news/:newsId'},
  ConsoleNews: {
    screen: ConsoleNewsScreen,
    path: 'console/news',
    access: 'organizer',
  },
  NewsForm: {
    screen: NewsFormScreen,
    path: 'console/news/edit',
    access: 'organizer',
  },
};
