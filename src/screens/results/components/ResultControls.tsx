import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '../../../components/buttons/SegmentedControl';
import {SearchField} from '../../../components/forms/SearchField';
import type {ResultFilter} from '../resultItems';

const FILTERS: ResultFilter[] = ['all', 'mine'];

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
  return (
    <View className="flex-row items-center gap-2">
      <SearchField
        placeholder={t('results.search')}
        maxLength={100}
        maxFontSizeMultiplier={1.3}
        value={searchText}
        onChangeText={onSearchTextChange}
        className="flex-1"
      />
      <SegmentedControl
        options={FILTERS.map(value => ({
          value,
          label: t(`results.filters.${value}`),
        }))}
        value={filter}
        onChange={onFilterChange}
        className="w-[38%]"
      />
    </View>
  );
}
