import type {Icon} from 'iconsax-react-nativejs';
import type {OperationId} from '../../services/queryClient';

export interface ActionDescription {
  icon: Icon;
  /** Translated, such as "Follow race". */
  title: string;
  /** What the action applies to, such as the race's name. */
  subject: string;
}

/** `Payload` is stored on the phone as JSON, so changing a released one needs a migration. */
export interface ActionDefinition<Payload, Result> {
  /** Must be idempotent: it is sent again after a lost response. `photoUrls` follows the order of the photos. */
  sendRequest(payload: Payload, photoUrls: string[]): Promise<{data: Result}>;
  /** Writes the result to the cache, so that the change stays visible once the action leaves the queue. */
  updateCache(payload: Payload, result: Result): void | Promise<void>;
  /** These queries are cancelled before `updateCache` and refetched after it. */
  affectedOperations: OperationId[];
  describeAction(payload: Payload): ActionDescription;
  /** Returns the link path of the form that edits a failed action. */
  getEditPath?(actionId: string, payload: Payload): string;
}

export function defineAction<Payload, Result>(
  definition: ActionDefinition<Payload, Result>,
): ActionDefinition<Payload, Result> {
  return definition;
}
