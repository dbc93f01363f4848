import {useState, type ReactNode} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useManualArrival} from '../../hooks/arrivals/useManualArrival';
import {useIsOnline} from '../../hooks/device/useIsOnline';
import {useDiscardGuard} from '../../hooks/forms/useDiscardGuard';
import type {Race} from '../../services/api/generated';
import {formatDay, formatForeignOffset} from '../../services/timeFormat';
import {convertToInstant} from '../../utils/localDateTime';
import {getRaceOffset} from '../../utils/raceOffset';
import {AppText} from '../base/AppText';
import {Card} from '../base/Card';
import {Touchable} from '../base/Touchable';
import {Button} from '../buttons/Button';
import {Banner} from '../feedback/Banner';
import {ChevronDownGlyph, ChevronUpGlyph, PlusGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';
import {useScrollToOffset} from '../layout/ScrollContent';
import {ConnectionRequiredBanner} from '../organizers/ConnectionRequiredBanner';
import {ArrivalFields, OptionalArrivalFields} from './ArrivalFields';
import {ArrivalSummary} from './ArrivalSummary';
import {LastArrivalCard} from './LastArrivalCard';

function describeDay(day: string, race: Race): string {
  const instant = convertToInstant(`${day}T12:00`, race.utcOffset);
  const utcOffset = getRaceOffset(race, instant);
  return [
    formatDay(instant, utcOffset),
    formatForeignOffset(instant, utcOffset),
  ]
    .filter(Boolean)
    .join(' ');
}

export function ManualArrivalCard({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const scrollToOffset = useScrollToOffset();
  const [cardOffset, setCardOffset] = useState(0);
  const {form, lastResult, isSaving, addArrival} = useManualArrival(race);
  const {errors, dirtyFields} = useFormState({control: form.control});
  const day = useWatch({control: form.control, name: 'day'});
  const [isExpandedByUser, setIsExpandedByUser] = useState(false);
  // A typed rank or distance is sent with the arrival, so it is never hidden.
  const isExpanded = [
    isExpandedByUser,
    dirtyFields.rank,
    dirtyFields.distanceM,
  ].some(Boolean);
  useDiscardGuard(
    [dirtyFields.ringNumber, dirtyFields.ownerName, dirtyFields.time].some(
      Boolean,
    ),
  );

  return (
    <>
      <Card
        className="gap-2 p-4"
        onLayout={event => setCardOffset(event.nativeEvent.layout.y)}>
        <AppText role="heading" variant="headline">
          {t('arrivals.title')}
        </AppText>
        <ArrivalFields
          form={form}
          race={race}
          // Lower on the screen, the keyboard would cover the suggestions and the button.
          onScrollRequest={() => scrollToOffset(cardOffset)}
          onSubmit={() => void addArrival()}
        />
        <Touchable
          aria-expanded={isExpanded}
          className="-my-1 min-h-11 flex-row flex-wrap content-center items-center gap-x-1"
          onPress={() => setIsExpandedByUser(!isExpanded)}>
          <AppText variant="labelStrong" color="textAccent">
            {t('arrivals.moreFields')}
          </AppText>
          <Icon
            icon={isExpanded ? ChevronUpGlyph : ChevronDownGlyph}
            size={16}
            color="textAccent"
          />
          {!isExpanded && (
            <AppText
              variant="labelSmall"
              color="textSecondary"
              className="grow text-right">
              {describeDay(day, race)}
            </AppText>
          )}
        </Touchable>
        {isExpanded && <OptionalArrivalFields form={form} race={race} />}
        <Banner tone="danger" message={errors.root?.message} />
        <ConnectionRequiredBanner />
        <ArrivalSummary
          form={form}
          race={race}
          button={
            <Button
              label={t('arrivals.add')}
              icon={PlusGlyph}
              variant="primary"
              size="medium"
              className="grow"
              isDisabled={!isOnline}
              isLoading={isSaving}
              onPress={() => void addArrival()}
            />
          }
        />
      </Card>
      {lastResult && <LastArrivalCard race={race} savedResult={lastResult} />}
    </>
  );
}
