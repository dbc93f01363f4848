import {addHours} from 'date-fns/addHours';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Button} from '../../../components/buttons/Button';
import {FilterChip} from '../../../components/buttons/FilterChip';
import {Banner} from '../../../components/feedback/Banner';
import {DateTimeField} from '../../../components/forms/DateTimeField';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {fetchRaceDefaults} from '../../../hooks/console/useRaceDefaults';
import {usePostponeRace} from '../../../hooks/console/useRaceMutations';
import {useTimeZoneLabel} from '../../../hooks/console/useTimeZones';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import {setFormError} from '../../../hooks/forms/formErrors';
import type {Race} from '../../../services/api/generated';
import {showToast} from '../../../services/toast';
import {getRaceLine} from '../../../utils/greatCircle';
import {
  convertToInstant,
  convertToLocalDateTime,
  type LocalDateTime,
} from '../../../utils/localDateTime';

const PRESET_DELAYS_HOURS = [1, 2, 24] as const;

interface Preset {
  delayHours: (typeof PRESET_DELAYS_HOURS)[number];
  releaseAt: LocalDateTime;
}

interface PostponeFormProps {
  race: Race;
  onClose: () => void;
}

/** Lists the usual delays that end after `nowMs`. */
function listPresets({releaseAt, utcOffset}: Race, nowMs: number): Preset[] {
  return PRESET_DELAYS_HOURS.filter(
    delayHours => addHours(releaseAt, delayHours).getTime() > nowMs,
  ).map(delayHours => ({
    delayHours,
    releaseAt: convertToLocalDateTime(
      addHours(releaseAt, delayHours),
      utcOffset,
    ),
  }));
}

function PostponeForm({race, onClose}: PostponeFormProps): ReactNode {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs();
  const {mutateAsync} = usePostponeRace();
  const timeZoneLabel = useTimeZoneLabel(race.timeZone);
  const presets = listPresets(race, nowMs);
  const form = useForm({
    defaultValues: {
      releaseAt:
        presets[0]?.releaseAt ??
        convertToLocalDateTime(addHours(nowMs, 1), race.utcOffset),
    },
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'releaseAt',
  });

  const postponeRace = form.handleSubmit(async ({releaseAt}) => {
    try {
      const {utcOffset} = await fetchRaceDefaults({
        loftPoint: getRaceLine(race).end,
        releaseAt,
        timeZone: race.timeZone,
      });
      await mutateAsync({
        path: {id: race.id},
        body: {releaseAt: convertToInstant(releaseAt, utcOffset)},
      });
      showToast({message: t('console.postpone.done')});
      onClose();
    } catch (error) {
      setFormError(form, error);
    }
  });

  return (
    <>
      <AppText color="textSecondary" className="px-2 text-center">
        {t(
          race.status === 'live'
            ? 'console.postpone.liveMessage'
            : 'console.postpone.message',
        )}
      </AppText>
      <Card className="gap-3 p-4">
        <DateTimeField
          label={t('console.postpone.releaseAt')}
          hint={timeZoneLabel}
          value={field.value}
          onChange={field.onChange}
          errorMessage={fieldState.error?.message}
        />
        {presets.length > 0 && (
          <View role="radiogroup" className="flex-row flex-wrap gap-2">
            {presets.map(({delayHours, releaseAt}) => (
              <View key={delayHours} className="grow">
                <FilterChip
                  label={t(`console.postpone.delays.${delayHours}`)}
                  isSelected={releaseAt === field.value}
                  onPress={() => field.onChange(releaseAt)}
                />
              </View>
            ))}
          </View>
        )}
      </Card>
      <Banner tone="danger" message={form.formState.errors.root?.message} />
      <Button
        label={t('console.postpone.confirm')}
        isLoading={form.formState.isSubmitting}
        onPress={() => void postponeRace()}
      />
      <Button
        label={t('common.close')}
        variant="outline"
        size="medium"
        onPress={onClose}
      />
    </>
  );
}

export function PostponeSheet({
  isOpen,
  ...formProps
}: PostponeFormProps & {isOpen: boolean}): ReactNode {
  const {t} = useTranslation();
  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t('console.postpone.title')}>
      <PostponeForm {...formProps} />
    </ModalSheet>
  );
}
