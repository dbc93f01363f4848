import {idParamsSchema} from '../http/schemas.js';
import {parseInput} from '../http/validation.js';

/** Throws a problem unless the command argument `id` is a UUID. */
export function parseId(id: string): string {
  return parseInput(idParamsSchema, {id}).id;
}
