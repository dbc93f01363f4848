import {useState, type ReactNode} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ArrivalForm} from '../../hooks/arrivals/arrivalForm';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import type {Race, RaceEntry} from '../../services/api/generated';
import {FormTextField} from '../forms/FormTextField';
import {RING_INPUT_PROPS} from '../pigeons/ringInputProps';
import {ArrivalTimeField} from './ArrivalTimeField';
import {EntrySuggestions} from './EntrySuggestions';

const MIN_SEARCH_LENGTH = 3;
const EXAMPLE_RING_NUMBER = '2024-10-0123456';

interface ArrivalFieldsProps {
  form: ArrivalForm;
  race: Race;
  /** Called when the ring field takes the focus, and again when its suggestions appear, because typing cancels a running scroll. */
  onScrollRequest?: () => void;
  onSubmit: () => void;
}

/** Ring, owner and time, with completion from the basketing list. */
export function ArrivalFields({
  form,
  race,
  onScrollRequest,
  onSubmit,
}: ArrivalFieldsProps): ReactNode {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const {control} = form;
  const [ringText, time] = useWatch({control, name: ['ringNumber', 'time']});
  const {dirtyFields} = useFormState({control});
  const [completedRing, setCompletedRing] = useState<string>();
  const hasMilliseconds = time.includes('.');
  const search = ringText.trim();
  const isSearching =
    race.hasEntryList &&
    dirtyFields.ringNumber &&
    search.length >= MIN_SEARCH_LENGTH &&
    search !== completedRing;

  function completeFromEntry({ringNumber, ownerName}: RaceEntry): void {
    setCompletedRing(ringNumber);
    form.setValue('ringNumber', ringNumber, {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setValue('ownerName', ownerName, {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setFocus('time');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="ringNumber"
        label={t('pigeons.ringNumber')}
        placeholder={
          race.hasEntryList
            ? t('arrivals.ringPlaceholder')
            : EXAMPLE_RING_NUMBER
        }
        {...RING_INPUT_PROPS}
        // Digits are enough to find any ring in a basketing list.
        keyboardType={
          race.hasEntryList
            ? 'numbers-and-punctuation'
            : RING_INPUT_PROPS.keyboardType
        }
        enterKeyHint="next"
        submitBehavior="submit"
        onFocus={onScrollRequest}
        onSubmitEditing={() => form.setFocus('ownerName')}
      />
      {isSearching && (
        <EntrySuggestions
          raceId={race.id}
          search={search}
          onSelect={completeFromEntry}
          onLayout={onScrollRequest}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <FormTextField
          control={control}
          name="ownerName"
          label={t('arrivals.owner')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          className={isNarrowScreen ? 'w-full' : 'grow basis-[160px]'}
          onSubmitEditing={() => form.setFocus('time')}
        />
        <ArrivalTimeField
          form={form}
          race={race}
          className={
            hasMilliseconds ? 'grow basis-[152px]' : 'grow basis-[128px]'
          }
          onSubmit={onSubmit}
        />
      </View>
    </>
  );
}
