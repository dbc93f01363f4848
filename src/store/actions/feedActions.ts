import {commentActions} from './commentActions';
import {moderationActions} from './moderationActions';
import {postActions} from './postActions';

export const feedActions = {
  ...postActions,
  ...commentActions,
  ...moderationActions,
};
