import {createUser} from '../../dev/api/accountApi';
import {initializeApp} from '../../src/store/initializeApp';
import {startSession} from '../../src/store/sessionStore';
import {platform} from './environment';

/** Restores the stores from the fake phone's storage, as a launch does. */
export function launchStores() {
  return initializeApp(platform);
}

export function signInUser(id: string) {
  return startSession({token: `token-${id}`, user: createUser({id})});
}

export function createSavePigeonAction(id: string, photoCount = 0) {
  return {
    type: 'savePigeon' as const,
    payload: {
      id,
      ringNumber: '2024-10-0123456',
      name: null,
      sex: 'unknown' as const,
      color: null,
    },
    photos: Array.from({length: photoCount}, () => ({
      kind: 'picked' as const,
      uri: 'data:image/jpeg;base64,AAAA',
    })),
  };
}
