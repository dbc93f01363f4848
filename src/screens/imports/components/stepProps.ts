import type {ImportFlow, ImportTarget} from '../../../hooks/imports/useImport';
import type {Race} from '../../../services/api/generated';

/** The props of each step that follows the choice of a file. */
export interface StepProps {
  race: Race;
  target: ImportTarget;
  flow: ImportFlow;
  selection: NonNullable<ImportFlow['selection']>;
}
