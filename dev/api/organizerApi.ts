import type {HttpHandler} from 'msw';
import {v4 as createUuid} from 'uuid';
import type * as Api from '../../src/services/api/generated';
import {removeById, upsertById} from '../../src/utils/collections';
import {createPage, createProblemResponse, handleOperation} from './handler';
import {FAKE_ORGANIZER_ID} from './raceApi';

interface OrganizerRecords {
  /** Starts with the organizer of the fake races. */
  organizers: Api.Organizer[];
  provinceCounts: Api.ProvinceCount[];
  ownOrganizer: Api.OwnOrganizer | null;
  news: Api.NewsItem[];
}

export function createOrganizer(
  fields: Partial<Api.OwnOrganizer> = {},
): Api.OwnOrganizer {
  return {
    id: FAKE_ORGANIZER_ID,
    name: 'Jingyun One-Loft',
    type: 'oneLoft',
    province: 'Beijing',
    city: 'Tongzhou',
    addressText: '18 Chaobai Road, Xiji',
    lat: 39.8,
    lng: 116.8,
    intro: '',
    logoUrl: null,
    ownerUserId: null,
    followerCount: 0,
    isFollowed: false,
    status: 'approved',
    statusReason: null,
    ...fields,
  };
}

export function createNewsItem(
  fields: Partial<Api.NewsItem> = {},
): Api.NewsItem {
  return {
    id: createUuid(),
    kind: 'organizer',
    organizerId: FAKE_ORGANIZER_ID,
    organizerName: 'Jingyun One-Loft',
    organizerLogoUrl: null,
    title: 'Autumn program',
    body: 'Five races.',
    coverUrl: null,
    imageUrls: [],
    publishedAt: '2026-11-06T02:00:00.000Z',
    ...fields,
  };
}

function createOrganizerHandlers(records: OrganizerRecords): HttpHandler[] {
  return [
    handleOperation<Api.ListOrganizersData, Api.ListOrganizersResponse>(
      'get',
      '/organizers',
      ({query}) => ({
        ...createPage(records.organizers, query),
        totalCount: records.organizers.length,
      }),
    ),
    handleOperation<
      Api.ListOrganizerProvincesData,
      Api.ListOrganizerProvincesResponse
    >('get', '/organizer-provinces', () => ({items: records.provinceCounts})),
    handleOperation<Api.GetOrganizerData, Api.Organizer>(
      'get',
      '/organizers/{id}',
      ({path}) =>
        records.organizers.find(({id}) => id === path.id) ??
        createProblemResponse(404, 'notFound'),
    ),
    handleOperation<Api.GetMyOrganizerData, Api.GetMyOrganizerResponse>(
      'get',
      '/me/organizer',
      () => ({organizer: records.ownOrganizer}),
    ),
    handleOperation<Api.SaveOrganizerApplicationData, Api.OwnOrganizer>(
      'put',
      '/me/organizer-application',
      ({body}) => {
        records.ownOrganizer = createOrganizer({...body, status: 'pending'});
        return records.ownOrganizer;
      },
    ),
    handleOperation<Api.UpdateMyOrganizerData, Api.OwnOrganizer>(
      'put',
      '/me/organizer',
      ({body}) => {
        records.ownOrganizer = createOrganizer(body);
        return records.ownOrganizer;
      },
    ),
  ];
}

function createNewsHandlers(records: OrganizerRecords): HttpHandler[] {
  return [
    handleOperation<Api.ListNewsData, Api.ListNewsResponse>(
      'get',
      '/news',
      ({query}) => createPage(records.news, query),
    ),
    handleOperation<Api.GetNewsItemData, Api.NewsItem>(
      'get',
      '/news/{id}',
      ({path}) =>
        records.news.find(({id}) => id === path.id) ??
        createProblemResponse(404, 'notFound'),
    ),
    handleOperation<Api.SaveNewsItemData, Api.NewsItem>(
      'put',
      '/news/{id}',
      ({path, body}) => {
        const item = createNewsItem({...body, id: path.id});
        records.news = upsertById(records.news, item);
        return item;
      },
    ),
    handleOperation<Api.DeleteNewsItemData>(
      'delete',
      '/news/{id}',
      ({path}) => {
        records.news = removeById(records.news, path.id);
      },
    ),
  ];
}

export function createOrganizerApi(): {
  records: OrganizerRecords;
  handlers: HttpHandler[];
} {
  const records: OrganizerRecords = {
    organizers: [createOrganizer()],
    provinceCounts: [],
    ownOrganizer: null,
    news: [],
  };
  return {
    records,
    handlers: [
      ...createOrganizerHandlers(records),
      ...createNewsHandlers(records),
    ],
  };
}
