import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useEntrySuggestions} from '../../hooks/arrivals/useEntrySuggestions';
import type {RaceEntry} from '../../services/api/generated';
import {AppText} from '../base/AppText';
import {Badge} from '../base/Badge';
import {Touchable} from '../base/Touchable';
import {RingText} from '../pigeons/RingText';

interface EntrySuggestionsProps {
  raceId: string;
  search: string;
  onSelect: (entry: RaceEntry) => void;
  onLayout?: () => void;
}

export function EntrySuggestions({
  raceId,
  search,
  onSelect,
  onLayout,
}: EntrySuggestionsProps): ReactNode {
  const {t} = useTranslation();
  const entries = useEntrySuggestions(raceId, search);
  if (!entries) {
    return null;
  }
  if (entries.length === 0) {
    return (
      <AppText aria-live="polite" variant="label" color="textWarning">
        {t('arrivals.noSuggestion')}
      </AppText>
    );
  }
  return (
    <View
      className="rounded-medium bg-secondarySubtle px-3.5 pt-2"
      onLayout={onLayout}>
      <AppText aria-live="polite" variant="badge" color="textAccent">
        {t('arrivals.suggestions')}
      </AppText>
      {entries.map((entry, index) => (
        <Fragment key={entry.ringNumber}>
          {index > 0 && <View className="h-px bg-border" />}
          <Touchable
            className="min-h-12 flex-row items-center gap-2 py-1.5"
            onPress={() => onSelect(entry)}>
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
              <RingText>{entry.ringNumber}</RingText>
              <AppText
                variant="label"
                color="textSecondary"
                numberOfLines={1}
                className="shrink">
                {entry.ownerName}
              </AppText>
            </View>
            {entry.arrivalAt !== null && (
              <Badge label={t('arrivals.alreadyHome')} tone="primary" />
            )}
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}
