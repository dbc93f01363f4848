import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../../components/base/Divider';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {NewsCard} from '../../../components/news/NewsCard';
import {useLatestNews} from '../../../hooks/news/useNews';
import type {NewsItem} from '../../../services/api/generated';
import {removeById} from '../../../utils/collections';

const CANDIDATE_COUNT = 10;
const SUGGESTION_COUNT = 2;

/** Suggests the items that follow `item` among those of the same source, so the guides are read in order. */
export function RelatedNews({item}: {item: NewsItem}): ReactNode {
  const {t} = useTranslation();
  const {data: candidates = []} = useLatestNews(CANDIDATE_COUNT, {
    kind: item.kind,
    organizerId: item.organizerId ?? undefined,
  });
  const nextIndex = candidates.findIndex(({id}) => id === item.id) + 1;
  const suggestions = removeById(
    [...candidates.slice(nextIndex), ...candidates.slice(0, nextIndex)],
    item.id,
  ).slice(0, SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View className="mt-4 gap-2.5">
      <Divider />
      <SectionHeader title={t('news.readNext')} />
      {suggestions.map(suggestion => (
        <NewsCard key={suggestion.id} item={suggestion} />
      ))}
    </View>
  );
}
