import {t} from 'i18next';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {
  Race,
  ResultEntry,
  ResultInput,
  SavedResults,
} from '../../services/api/generated';
import {getProblem} from '../../services/api/problem';
import {inferArrivalDay, splitInstant} from '../../services/arrivalTime';
import {requestConfirmation} from '../../store/confirmationStore';
import {useCurrentTimeMs} from '../device/useCurrentTimeMs';
import {
  convertToResultInput,
  EMPTY_ARRIVAL_VALUES,
  setArrivalError,
  useNewArrivalForm,
  type ArrivalForm,
} from './arrivalForm';
import {useAddResults} from './useResultMutations';

interface ManualArrival {
  form: ArrivalForm;
  /** The chosen or the inferred day. Undefined until the organizer chooses one that cannot be inferred. */
  day: string | undefined;
  lastResult: ResultEntry | undefined;
  isSaving: boolean;
  /** Saves the form, then empties it for the next pigeon. */
  addArrival: () => Promise<void>;
}

export function useManualArrival(race: Race): ManualArrival {
  const form = useNewArrivalForm();
  const nowMs = useCurrentTimeMs();
  const [chosenDay, time] = useWatch({
    control: form.control,
    name: ['day', 'time'],
  });
  const day = chosenDay || inferArrivalDay(time, race, nowMs);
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

  /** Keeps the chosen day, except today in a live race: that one is inferred, so it is still right after midnight. */
  function resetForm(): void {
    const isInferable =
      race.status === 'live' && chosenDay === splitInstant(nowMs, race).day;
    form.reset({...EMPTY_ARRIVAL_VALUES, day: isInferable ? '' : chosenDay});
  }

  const addArrival = form.handleSubmit(async values => {
    if (!day) {
      form.setError('day', {message: t('errors.required')});
      return;
    }
    try {
      const savedResults = await saveRow(
        convertToResultInput({...values, day}, race),
      );
      if (savedResults) {
        setLastResult(savedResults.items[0]);
        form.setFocus('ringNumber');
        resetForm();
      }
    } catch (error) {
      setArrivalError(form, error);
    }
  });

  return {form, day, lastResult, isSaving: addMutation.isPending, addArrival};
}
