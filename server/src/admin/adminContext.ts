import type pg from 'pg';
import type {ImageStorage} from '../clients/imageStorage.js';
import type {AdminOutput} from './output.js';

/** The dependencies of every command group. A command reports a refusal by throwing a ProblemError. */
export interface AdminContext extends AdminOutput {
  database: pg.Pool;
  imageStorage: ImageStorage;
}
