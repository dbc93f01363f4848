import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {SegmentedControl} from '../../../components/buttons/SegmentedControl';
import {SearchField} from '../../../components/forms/SearchField';
import type {ResultFilter} from '../resultItems';

const FILTERS: ResultFilter[] = ['all', 'mine'];
/** A ring's serial fits beside the filter; a whole ring needs the full width. */
const MAX_INLINE_TEXT_LENGTH = 7;

interface ResultControlsProps {
  searchText: string;
  filter: ResultFilter;
  onSearchTextChange: (text: string) => void;
  onFilterChange: (filter: ResultFilter) => void;
}

export function ResultControls({
  searchText,
  filter,
  onSearchTextChange,
  onFilterChange,
}: ResultControlsProps): ReactNode {
  const {t} = useTranslation();
  const isInline = searchText.length <= MAX_INLINE_TEXT_LENGTH;
  return (
    <View className={clsx('gap-2', isInline && 'flex-row items-center')}>
      <SearchField
        placeholder={t('results.search')}
        maxLength={100}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        value={searchText}
        onChangeText={onSearchTextChange}
        className={isInline ? 'flex-1' : 'w-full'}
      />
      <SegmentedControl
        options={FILTERS.map(value => ({
          value,
          label: t(`results.filters.${value}`),
        }))}
        value={filter}
        onChange={onFilterChange}
        className={isInline ? 'w-[38%]' : 'w-full'}
      />
    </View>
  );
}
