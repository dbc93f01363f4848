import type {Language} from '../../../http/schemas.js';
import type {NewsText} from '../schemas.js';

export interface Guide {
  /** Identifies the stored guide; changing it publishes a second copy. */
  slug: string;
  coverSvg: string;
  texts: Record<Language, NewsText>;
}
