import {createOrganizerInput} from '../factories/organizers.js';
import {createRaceInput, PAST_RELEASE_AT} from '../factories/races.js';
import {createImage} from '../factories/uploads.js';
import {LINE_BODY, RELEASE_BODY} from './fixture.js';

/** The statuses for a visitor, another fancier, another organizer and the suspended owning organizer. */
type Statuses = [number, number, number, number];

/** `{name}` in the path is a value of the fixture. A Buffer is sent as the multipart file. */
type Expectation = [statuses: Statuses, path: string, body?: object];

const ANYONE: Statuses = [200, 200, 200, 200];
const SIGNED_IN: Statuses = [401, 200, 200, 200];
const SIGNED_IN_NO_CONTENT: Statuses = [401, 204, 204, 204];
const HIDDEN_DRAFT: Statuses = [404, 404, 404, 404];
const PRIVATE_ROW: Statuses = [401, 404, 404, 404];
const OWNER_ONLY: Statuses = [401, 403, 403, 403];
const ANY_ORGANIZER: Statuses = [401, 403, 200, 403];

const RACE_BODY = createRaceInput({releaseAt: PAST_RELEASE_AT});
const RESULT_BODY = {
  ringNumber: '2024-10-0123456',
  ownerName: 'Li Wei',
  arrivalAt: '2025-11-15T06:20:00Z',
};
const CSV_FILE = Buffer.from(
  'rank,ring,owner,arrival\n2,2024-10-0123456,Li Wei,14:21',
);
const IMAGE_FILE = await createImage().jpeg().toBuffer();

// prettier-ignore
export const EXPECTATIONS: Record<string, Expectation> = {
  getHealth: [ANYONE, '/health'],
  getOperator: [ANYONE, '/operator'],
  getDeletionPage: [ANYONE, '/account-deletion'],
  requestSignInCode: [[204, 204, 204, 204], '/auth/request', {email: 'new@example.com'}],
  verifySignInCode: [[422, 422, 422, 422], '/auth/verify', {email: 'unknown@example.com', code: '000000'}],
  revokeSession: [SIGNED_IN_NO_CONTENT, '/auth/session'],
  getMe: [SIGNED_IN, '/me'],
  updateMe: [SIGNED_IN, '/me', {displayName: 'Ma Jun'}],
  deleteMe: [SIGNED_IN_NO_CONTENT, '/me'],
  getUserProfile: [ANYONE, '/users/{userId}'],
  uploadImage: [[401, 201, 201, 201], '/uploads', IMAGE_FILE],
  getImage: [ANYONE, '{image}'],

  listRaces: [ANYONE, '/races'],
  getRace: [HIDDEN_DRAFT, '{draft}'],
  createRace: [[401, 403, 201, 403], '/races', RACE_BODY],
  updateRace: [OWNER_ONLY, '{race}', RACE_BODY],
  setRaceStatus: [OWNER_ONLY, '{race}/status', {status: 'finished'}],
  postponeRace: [OWNER_ONLY, '{upcomingRace}/postponement', {releaseAt: '2199-01-01T00:00:00Z'}],
  deleteRace: [[401, 403, 404, 403], '{draft}'],
  getRaceDefaults: [ANY_ORGANIZER, '/race-defaults?endLat=39.8&endLng=116.8&releaseDate=2026-11-14&releaseTime=07:00'],
  listTimeZones: [ANY_ORGANIZER, '/time-zones'],

  listResults: [HIDDEN_DRAFT, '{draft}/results'],
  getArrivalCurve: [HIDDEN_DRAFT, '{draft}/arrival-curve'],
  listRaceEntries: [HIDDEN_DRAFT, '{draft}/entries'],
  addResults: [OWNER_ONLY, '{race}/results', {rows: [RESULT_BODY]}],
  updateResult: [OWNER_ONLY, '{result}', RESULT_BODY],
  deleteResult: [OWNER_ONLY, '{result}'],
  getManagedResult: [OWNER_ONLY, '{result}'],
  listManagedResults: [OWNER_ONLY, '{race}/results/managed'],
  previewArrival: [OWNER_ONLY, '{race}/results/preview?arrivalAt=2025-11-15T06:20:00Z'],
  exportResults: [OWNER_ONLY, '{race}/results/export'],
  importResults: [OWNER_ONLY, '{race}/results/import', CSV_FILE],
  importEntries: [OWNER_ONLY, '{race}/entries/import', CSV_FILE],

  listMyRaces: [SIGNED_IN, '/me/races'],
  getMyRace: [PRIVATE_ROW, '/me{draft}'],
  claimResult: [OWNER_ONLY, '{result}/claim'],
  releaseClaim: [OWNER_ONLY, '{result}/claim'],
  claimRaceResults: [SIGNED_IN_NO_CONTENT, '/me{race}/claims'],
  listMyFollows: [SIGNED_IN, '/me/follows'],
  saveFollow: [SIGNED_IN, '/me/follows/user/{userId}'],
  deleteFollow: [SIGNED_IN_NO_CONTENT, '/me/follows/user/{userId}'],
  listMyPigeons: [SIGNED_IN, '/me/pigeons'],
  savePigeon: [PRIVATE_ROW, '{pigeon}', {ringNumber: '2024-10-0123456'}],
  deletePigeon: [PRIVATE_ROW, '{pigeon}'],
  addOwnerPigeons: [SIGNED_IN, '/me{race}/pigeons', {ownerName: 'Li Wei'}],
  getCareer: [ANYONE, '/rings/{ringNumber}/career'],
  listMyNotifications: [SIGNED_IN, '/me/notifications'],
  markNotificationsRead: [SIGNED_IN_NO_CONTENT, '/me/notifications/read-marker', {createdAt: PAST_RELEASE_AT}],
  saveDeviceToken: [SIGNED_IN_NO_CONTENT, '/me/device-token', {token: 'device'}],

  listOrganizers: [ANYONE, '/organizers'],
  listOrganizerProvinces: [ANYONE, '/organizer-provinces'],
  getOrganizer: [ANYONE, '/organizers/{organizerId}'],
  getMyOrganizer: [SIGNED_IN, '/me/organizer'],
  saveOrganizerApplication: [[401, 200, 409, 409], '/me/organizer-application', createOrganizerInput()],
  updateMyOrganizer: [ANY_ORGANIZER, '/me/organizer', createOrganizerInput()],
  listNews: [ANYONE, '/news'],
  getNewsItem: [[200, 200, 200, 404], '{news}'],
  saveNewsItem: [OWNER_ONLY, '{news}', {title: 'Program', body: 'Five races.'}],
  deleteNewsItem: [OWNER_ONLY, '{news}'],

  getPointWeather: [ANYONE, '/weather?lat=39.8&lng=116.8'],
  getLineWeather: [ANYONE, '/weather/line?startLat=39&startLng=116&endLat=39.8&endLng=116.8'],
  getRaceWeather: [HIDDEN_DRAFT, '/weather{draft}'],
  getDrivingRoute: [ANYONE, '/route?from=39.7,116.7&to=39.8,116.8'],
  listMyLines: [SIGNED_IN, '/me/lines'],
  saveLine: [PRIVATE_ROW, '{line}', LINE_BODY],
  deleteLine: [PRIVATE_ROW, '{line}'],
  listMyTrainingReleases: [SIGNED_IN, '/me/training-releases'],
  saveTrainingRelease: [PRIVATE_ROW, '{release}', RELEASE_BODY],
  deleteTrainingRelease: [PRIVATE_ROW, '{release}'],

  listPosts: [ANYONE, '/posts'],
  getPost: [ANYONE, '{post}'],
  savePost: [PRIVATE_ROW, '{post}', {text: 'Changed'}],
  deletePost: [OWNER_ONLY, '{post}'],
  likePost: [SIGNED_IN, '{post}/like'],
  unlikePost: [SIGNED_IN, '{post}/like'],
  listComments: [ANYONE, '{post}/comments'],
  saveComment: [PRIVATE_ROW, '{comment}', {text: 'Changed'}],
  deleteComment: [OWNER_ONLY, '{comment}'],
  saveReport: [SIGNED_IN_NO_CONTENT, '/me/reports/user/{userId}', {reason: 'spam'}],
  listBlockedUsers: [SIGNED_IN, '/me/blocks'],
  blockUser: [SIGNED_IN_NO_CONTENT, '/me/blocks/{userId}'],
  unblockUser: [SIGNED_IN_NO_CONTENT, '/me/blocks/{userId}'],
};
