import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {TouchableCard} from '../../../components/base/Card';
import {ChevronRightGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {RingText} from '../../../components/pigeons/RingText';
import {useManagedResult} from '../../../hooks/arrivals/useManagedResults';
import type {Race, ResultEntry} from '../../../services/api/generated';
import {isNotFoundError} from '../../../services/api/problem';
import {formatArrivalTime} from '../../../services/arrivalFormat';

/** Confirms the last saved arrival and opens it for correction. It follows later edits and the row's deletion. */
export function LastArrivalCard({
  race,
  savedResult,
}: {
  race: Race;
  savedResult: ResultEntry;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useManagedResult(savedResult.id);
  const {id, rank, ringNumber, arrivalAt} = query.data ?? savedResult;
  if (isNotFoundError(query.error)) {
    return null;
  }
  return (
    <TouchableCard
      className="min-h-16 flex-row items-center gap-2.5 px-4 py-2.5"
      onPress={() =>
        navigation.navigate('ConsoleResult', {raceId: race.id, resultId: id})
      }>
      <View className="min-w-[140px] flex-1">
        <AppText
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          aria-live="polite"
          variant="labelSmall"
          color="textSecondary">
          {t('arrivals.lastAdded', {rank})}
        </AppText>
        <RingText maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {ringNumber}
        </RingText>
      </View>
      <AppText
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="bodyMedium"
        className="shrink text-right">
        {formatArrivalTime(arrivalAt, race)}
      </AppText>
      <Icon icon={ChevronRightGlyph} size={18} color="textSecondary" />
    </TouchableCard>
  );
}
