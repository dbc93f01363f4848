import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {ThemeScope} from '../../../components/base/ThemeScope';
import {Touchable} from '../../../components/base/Touchable';
import {Button} from '../../../components/buttons/Button';
import {ClaimAllButton} from '../../../components/myRaces/ClaimAllButton';
import {PendingPigeonsText} from '../../../components/myRaces/PendingPigeonsText';
import {RaceStatusBadge} from '../../../components/races/RaceStatusBadge';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {MyRace} from '../../../services/api/generated';
import {formatDistance} from '../../../services/distanceFormat';
import {formatDayAndTime, formatDuration} from '../../../services/timeFormat';
import {formatCount, formatKnownTotal} from '../../../utils/numberFormat';
import {FeaturedRaceMap} from './FeaturedRaceMap';
import {RankChips} from './RankChips';

function formatArrivalShare(
  {arrivalCount, entryCount}: Pick<MyRace, 'arrivalCount' | 'entryCount'>,
  t: TFunction,
): string {
  const part = formatCount(arrivalCount);
  const total = formatKnownTotal(arrivalCount, entryCount);
  return total ? t('liveCard.share', {part, total}) : part;
}

function describeLeadingFigure(
  myRace: MyRace,
  nowMs: number,
  t: TFunction,
): {label: string; value: string; unit?: string} {
  const {race, entryCount} = myRace;
  if (race.status === 'live') {
    return {
      label: t(entryCount > 0 ? 'liveCard.yourBirds' : 'liveCard.allBirds'),
      value: formatArrivalShare(entryCount > 0 ? myRace : race, t),
      unit: t('liveCard.arrived'),
    };
  }
  const duration = formatDuration(Date.parse(race.releaseAt) - nowMs);
  return entryCount > 0
    ? {
        label: t('liveCard.yourBirds'),
        value: formatCount(entryCount),
        unit: t('liveCard.basketed'),
      }
    : {label: t('myRaces.releaseIn'), value: duration};
}

export function FeaturedRaceCard({myRace}: {myRace: MyRace}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const figure = describeLeadingFigure(myRace, useCurrentTimeMs(), t);
  const {race, entryCount, claimableCount} = myRace;
  const isLive = race.status === 'live';
  const hasLivePigeons = isLive && entryCount > 0;
  const distance = formatDistance(race.distanceM);
  return (
    <ThemeScope colorScheme="dark">
      <View className="overflow-hidden rounded-large border border-border bg-overlay">
        <View className="min-h-[224px] justify-between">
          <FeaturedRaceMap race={race} />
          <Touchable
            className="grow justify-between gap-3 px-4 pt-4"
            onPress={() =>
              navigation.navigate('RaceDetail', {raceId: race.id})
            }>
            <View className="gap-2 pr-20">
              <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <RaceStatusBadge status={race.status} />
                <AppText variant="label" color="onOverlaySecondary">
                  {hasLivePigeons
                    ? `${formatArrivalShare(race, t)} ${t('liveCard.arrived')}`
                    : formatDayAndTime(race.releaseAt, race.utcOffset)}
                </AppText>
              </View>
              <AppText
                variant={isNarrowScreen ? 'titleSmall' : 'titleMedium'}
                numberOfLines={3}>
                {race.name}
              </AppText>
            </View>
            <View>
              <AppText variant="label" color="onOverlaySecondary">
                {figure.label}
              </AppText>
              <View className="flex-row flex-wrap items-baseline gap-x-2">
                <AppText variant="display" color="primary">
                  {figure.value}
                </AppText>
                <AppText variant="titleSmall" className="grow">
                  {figure.unit}
                </AppText>
                {entryCount > 0 && !isNarrowScreen && (
                  <AppText variant="label">{distance}</AppText>
                )}
              </View>
            </View>
          </Touchable>
          <View className="flex-row items-center gap-2 px-4 pb-3.5 pt-1">
            <View className="flex-1">
              {entryCount > 0 ? (
                <RankChips myRace={myRace} />
              ) : (
                <AppText
                  variant="label"
                  color="onOverlaySecondary"
                  numberOfLines={2}>
                  {distance} · {race.organizerName}
                </AppText>
              )}
            </View>
            <Button
              label={t(isLive ? 'liveCard.results' : 'liveCard.details')}
              variant="primary"
              size="small"
              onPress={() =>
                navigation.navigate(isLive ? 'Results' : 'RaceDetail', {
                  raceId: race.id,
                })
              }
            />
          </View>
        </View>
        {hasLivePigeons && (
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 border-t border-divider px-4 py-2.5">
            {/* The text takes the spare width, so the button grows only on a line of its own. */}
            <View className="shrink grow-[100] py-1">
              <PendingPigeonsText myRace={myRace} />
            </View>
            {claimableCount > 0 && (
              <ClaimAllButton
                race={race}
                claimableCount={claimableCount}
                variant="outline"
                className="grow"
              />
            )}
          </View>
        )}
      </View>
    </ThemeScope>
  );
}
