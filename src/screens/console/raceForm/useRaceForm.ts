import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  fetchRaceDefaults,
  useRaceDefaults,
} from '../../../hooks/console/useRaceDefaults';
import {
  useCreateRace,
  useUpdateRace,
} from '../../../hooks/console/useRaceMutations';
import {setFormError} from '../../../hooks/forms/formErrors';
import {useDiscardGuard} from '../../../hooks/forms/useDiscardGuard';
import type {
  Race,
  RaceDefaults,
  RaceInput,
} from '../../../services/api/generated';
import {showToast} from '../../../services/toast';
import {
  raceFormSchema,
  type RaceFormOutput,
  type RaceFormValues,
} from './raceFormSchema';
import {
  convertToFormValues,
  convertToRaceInput,
  NEW_RACE_VALUES,
} from './raceFormValues';

interface RaceFormState {
  form: UseFormReturn<RaceFormValues, unknown, RaceFormOutput>;
  /** Undefined until the loft point and the release time are chosen. */
  defaults: RaceDefaults | undefined;
  submitForm: () => Promise<void>;
}

/** `race` is undefined for a new race. */
export function useRaceForm(race: Race | undefined): RaceFormState {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(raceFormSchema),
    // A save replaces every field, so untouched fields follow `race` when it changes on the server.
    values: race ? convertToFormValues(race) : NEW_RACE_VALUES,
    resetOptions: {keepDirtyValues: true, keepErrors: true},
  });
  const [loftPoint, releaseAt, timeZone] = useWatch({
    control: form.control,
    name: ['loftPoint', 'releaseAt', 'timeZone'],
  });
  const defaults = useRaceDefaults(
    loftPoint && releaseAt ? {loftPoint, releaseAt, timeZone} : null,
  );
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const createMutation = useCreateRace();
  const updateMutation = useUpdateRace();

  async function saveRace(body: RaceInput): Promise<void> {
    if (race) {
      await updateMutation.mutateAsync({path: {id: race.id}, body});
      showToast({message: t('raceForm.saved')});
      closeForm();
    } else {
      const draft = await createMutation.mutateAsync({body});
      closeForm(() =>
        navigation.dispatch(
          StackActions.replace('ConsoleRace', {raceId: draft.id}),
        ),
      );
    }
  }

  const submitForm = form.handleSubmit(async values => {
    try {
      const input = convertToRaceInput(values, await fetchRaceDefaults(values));
      if (
        values.hasNeutralization &&
        input.neutralization?.startTime === input.neutralization?.endTime
      ) {
        form.setError('neutralizationEndTime', {
          message: t('raceForm.invalidNeutralization'),
        });
        return;
      }
      await saveRace(input);
    } catch (error) {
      setFormError(form, error);
    }
  });

  return {form, defaults, submitForm};
}
