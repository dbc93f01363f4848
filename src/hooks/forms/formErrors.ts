import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {getProblem} from '../../services/api/problem';
import {
  describeError,
  describeErrorCode,
  describeProblem,
} from '../../services/errorMessages';
import type {ActionFailure} from '../../store/actions/queuedAction';

export type FormErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

/** Shows each field error beside its field. A problem that names no field of `form` becomes the root error. */
export function setFormProblem<Values extends FieldValues>(
  form: FormErrorTarget<Values>,
  problem: ActionFailure,
): void {
  const fieldErrors = (problem.fieldErrors ?? []).filter(
    ({field}) => field in form.getValues(),
  );
  for (const fieldError of fieldErrors) {
    form.setError(
      fieldError.field as FieldPath<Values>,
      {message: describeErrorCode(fieldError)},
      {shouldFocus: true},
    );
  }
  if (fieldErrors.length === 0) {
    form.setError('root', {message: describeProblem(problem)});
  }
}

/** Shows a failed request in `form`. */
export function setFormError<Values extends FieldValues>(
  form: FormErrorTarget<Values>,
  error: unknown,
): void {
  const problem = getProblem(error);
  if (problem) {
    setFormProblem(form, problem);
  } else {
    form.setError('root', {message: describeError(error)});
  }
}
