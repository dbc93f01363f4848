import {z} from 'zod';
import {zProfileUpdate} from '../../services/api/generated/zod.gen';

export const displayNameSchema = z
  .string()
  .trim()
  .pipe(zProfileUpdate.shape.displayName.unwrap());
