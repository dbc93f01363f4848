import type pg from 'pg';
import type {ImageStorage} from '../../clients/imageStorage.js';
import {deleteUnusedImages} from '../uploads/cleanup.js';
import {getUser, updateUser} from './queries.js';
import type {ProfileUpdate, User} from './schemas.js';

/** Applies `update` and deletes the avatar that it replaces. */
export async function updateProfile(
  pool: pg.Pool,
  imageStorage: ImageStorage,
  userId: string,
  update: ProfileUpdate,
): Promise<User> {
  const {avatarUrl: previousAvatarUrl} = await getUser(pool, userId);
  const user = await updateUser(pool, userId, update);
  if (previousAvatarUrl && previousAvatarUrl !== user.avatarUrl) {
    await deleteUnusedImages(pool, imageStorage, [previousAvatarUrl]);
  }
  return user;
}
