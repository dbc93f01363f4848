import {t} from 'i18next';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import {updateMe} from '../../services/api/generated';
import {formatPoint} from '../../utils/coordinates';
import type {GeoPoint} from '../../utils/greatCircle';
import {updateSessionUser} from '../sessionStore';
import {defineAction} from './actionDefinition';

export const profileActions = {
  saveProfile: defineAction({
    sendRequest: (
      {displayName}: {displayName: string},
      [avatarUrl]: string[],
    ) => updateMe({body: {displayName, avatarUrl: avatarUrl ?? null}}),
    updateCache: (_payload, user) => updateSessionUser(user),
    affectedOperations: [
      'getMe',
      'getUserProfile',
      'listPosts',
      'getPost',
      'listComments',
    ],
    describeAction: ({displayName}) => ({
      icon: Profile,
      title: t('me.saveProfile'),
      subject: displayName,
    }),
    getEditPath: actionId => `me/edit?actionId=${actionId}`,
  }),

  saveLoft: defineAction({
    sendRequest: ({lat, lng}: GeoPoint) =>
      updateMe({body: {loftLat: lat, loftLng: lng}}),
    updateCache: (_payload, user) => updateSessionUser(user),
    affectedOperations: ['getMe'],
    describeAction: point => ({
      icon: Home2,
      title: t('me.saveLoft'),
      subject: formatPoint(point),
    }),
  }),
};
