import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {FilterChip} from '../../../components/buttons/FilterChip';
import type {DirectoryFilter} from '../../../hooks/organizers/useOrganizerDirectory';
import {zOrganizerType} from '../../../services/api/generated/zod.gen';
import {formatCount} from '../../../utils/numberFormat';
import {ProvinceFilter} from './ProvinceFilter';

const TYPE_OPTIONS = [undefined, ...zOrganizerType.options];

interface DirectoryFiltersProps {
  filter: DirectoryFilter;
  /** Undefined until the directory has loaded. */
  totalCount: number | undefined;
  onChange: (filter: DirectoryFilter) => void;
}

export function DirectoryFilters({
  filter,
  totalCount,
  onChange,
}: DirectoryFiltersProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="pb-2.5">
      <ScrollView
        horizontal
        contentContainerClassName="grow"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <View role="radiogroup" className="grow flex-row gap-1.5 px-4 py-2.5">
          {TYPE_OPTIONS.map(type => (
            <View key={type ?? 'all'} className="grow">
              <FilterChip
                label={t(
                  type ? `organizers.types.${type}` : 'organizers.allTypes',
                )}
                isSelected={type === filter.type}
                onPress={() => onChange({...filter, type})}
              />
            </View>
          ))}
        </View>
      </ScrollView>
      <View className="flex-row items-center justify-between gap-3 pl-5 pr-4">
        <AppText
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          variant="label"
          color="textSecondary"
          aria-live="polite"
          className="shrink-0">
          {totalCount !== undefined && (
            <>
              <AppText
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                variant="bodyStrong">
                {formatCount(totalCount)}
              </AppText>{' '}
              {t('organizers.organizerUnit', {count: totalCount})}
            </>
          )}
        </AppText>
        <ProvinceFilter
          value={filter.provinces}
          onChange={provinces => onChange({...filter, provinces})}
        />
      </View>
    </View>
  );
}
