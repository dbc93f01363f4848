import type {FieldValues} from 'react-hook-form';
import {submitAction} from '../../store/actionQueue/submitAction';
import type {ActionInput} from '../../store/actions/queuedAction';
import {useRequireSignIn} from '../account/useRequireSignIn';
import {setFormError, setFormProblem, type FormErrorTarget} from './formErrors';

/**
 * Returns a function that sends a form's action through the queue. It resolves with true when the action
 * was sent or is waiting, and with false when `form` shows a refusal or a visitor cancelled sign-in.
 */
export function useSubmitAction<Values extends FieldValues>(
  form: FormErrorTarget<Values>,
  replacedActionId?: string,
): (input: ActionInput) => Promise<boolean> {
  const requireSignIn = useRequireSignIn();
  return async input => {
    if (!(await requireSignIn())) {
      return false;
    }
    try {
      const result = await submitAction(input, replacedActionId);
      if (result.status === 'refused') {
        setFormProblem(form, result.failure);
      }
      return result.status !== 'refused';
    } catch (error) {
      setFormError(form, error);
      return false;
    }
  };
}
