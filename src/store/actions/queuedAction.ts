import type {Problem} from '../../services/api/generated';
import type {Photo} from '../../services/photos';
import type {ActionDefinition} from './actionDefinition';
import {claimActions} from './claimActions';
import {commentActions} from './commentActions';
import {followActions} from './followActions';
import {lineActions} from './lineActions';
import {moderationActions} from './moderationActions';
import {pigeonActions} from './pigeonActions';
import {postActions} from './postActions';
import {profileActions} from './profileActions';
import {trainingReleaseActions} from './trainingReleaseActions';

const ACTION_DEFINITIONS = {
  ...claimActions,
  ...commentActions,
  ...followActions,
  ...lineActions,
  ...moderationActions,
  ...pigeonActions,
  ...postActions,
  ...profileActions,
  ...trainingReleaseActions,
};

export type ActionType = keyof typeof ACTION_DEFINITIONS;

type ActionPayload<Type extends ActionType> = Parameters<
  (typeof ACTION_DEFINITIONS)[Type]['sendRequest']
>[0];

export type ActionInput<Type extends ActionType = ActionType> = {
  [Name in Type]: {type: Name; payload: ActionPayload<Name>; photos?: Photo[]};
}[Type];

export type ActionFailure = Pick<Problem, 'code' | 'fieldErrors'>;

export type QueuedAction<Type extends ActionType = ActionType> =
  ActionInput<Type> & {
    id: string;
    userId: string;
    createdAt: string;
    photos: Photo[];
    /** Set when the server refused the action, which then waits for Edit or Discard. */
    failure?: ActionFailure;
  };

export function getActionDefinition(
  type: ActionType,
): ActionDefinition<unknown, unknown> {
  return ACTION_DEFINITIONS[type];
}
