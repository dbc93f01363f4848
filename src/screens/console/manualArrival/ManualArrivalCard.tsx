import {useState, type ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ArrivalDayField} from '../../../components/arrivals/ArrivalDayField';
import {ArrivalFields} from '../../../components/arrivals/ArrivalFields';
import {DistanceAndRankFields} from '../../../components/arrivals/DistanceAndRankFields';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Touchable} from '../../../components/base/Touchable';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {
  ChevronDownGlyph,
  ChevronUpGlyph,
  PlusGlyph,
} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {useScrollToOffset} from '../../../components/layout/ScrollContent';
import {ConnectionRequiredBanner} from '../../../components/organizers/ConnectionRequiredBanner';
import {useManualArrival} from '../../../hooks/arrivals/useManualArrival';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import {useDiscardGuard} from '../../../hooks/forms/useDiscardGuard';
import type {Race} from '../../../services/api/generated';
import {formatArrivalDay} from '../../../services/arrivalFormat';
import {LastArrivalCard} from './LastArrivalCard';
import {SpeedPreview} from './SpeedPreview';

export function ManualArrivalCard({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const scrollToOffset = useScrollToOffset();
  const [cardOffset, setCardOffset] = useState(0);
  const {form, day, lastResult, isSaving, addArrival} = useManualArrival(race);
  const {errors, dirtyFields} = useFormState({control: form.control});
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
          {!isExpanded && day !== undefined && (
            <AppText variant="labelStrong" className="grow text-right">
              {formatArrivalDay(day, race)}
            </AppText>
          )}
        </Touchable>
        {(isExpanded || day === undefined) && (
          <ArrivalDayField form={form} race={race} inferredDay={day} />
        )}
        {isExpanded && <DistanceAndRankFields form={form} />}
        <Banner tone="danger" message={errors.root?.message} />
        <ConnectionRequiredBanner />
        <SpeedPreview
          form={form}
          race={race}
          day={day}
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
