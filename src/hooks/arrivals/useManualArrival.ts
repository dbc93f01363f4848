import {t} from 'i18next';
import {useState} from 'react';
import type {
  Race,
  ResultEntry,
  ResultInput,
  SavedResults,
} from '../../services/api/generated';
import {getProblem} from '../../services/api/problem';
import {requestConfirmation} from '../../store/confirmationStore';
import {
  convertToResultInput,
  createEmptyValues,
  setArrivalError,
  useNewArrivalForm,
  type ArrivalForm,
} from './arrivalForm';
import {useAddResults} from './useResultMutations';

interface ManualArrival {
  form: ArrivalForm;
  lastResult: ResultEntry | undefined;
  isSaving: boolean;
  /** Saves the form, then empties it for the next pigeon of the same day. */
  addArrival: () => Promise<void>;
}

export function useManualArrival(race: Race): ManualArrival {
  const form = useNewArrivalForm(race);
  const addMutation = useAddResults();
  const [lastResult, setLastResult] = useState<ResultEntry>();

  /** A mistyped ring would overwrite another pigeon's arrival, so replacing one needs a confirmation. */
  async function saveRow(row: ResultInput): Promise<SavedResults | undefined> {
    const path = {id: race.id};
    try {
      return await addMutation.mutateAsync({
        path,
        body: {rows: [row], onConflict: 'refuse'},
      });
    } catch (error) {
      if (getProblem(error)?.code !== 'ringHasResult') {
        throw error;
      }
    }
    const isConfirmed = await requestConfirmation({
      title: t('arrivals.replaceTitle'),
      message: t('arrivals.replaceMessage', {ringNumber: row.ringNumber}),
      confirmLabel: t('arrivals.replace'),
      isDestructive: true,
    });
    return isConfirmed
      ? addMutation.mutateAsync({path, body: {rows: [row]}})
      : undefined;
  }

  const addArrival = form.handleSubmit(async values => {
    try {
      const savedResults = await saveRow(convertToResultInput(values, race));
      if (savedResults) {
        setLastResult(savedResults.items[0]);
        form.setFocus('ringNumber');
        form.reset(createEmptyValues(values.day));
      }
    } catch (error) {
      setArrivalError(form, error);
    }
  });

  return {form, lastResult, isSaving: addMutation.isPending, addArrival};
}
