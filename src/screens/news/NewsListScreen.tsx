import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/buttons/SegmentedControl';
import {EmptyState} from '../../components/feedback/EmptyState';
import {CardSeparator, QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {NewsCard, NewsCardSkeleton} from '../../components/news/NewsCard';
import {useNewsList} from '../../hooks/news/useNews';

const FILTER_NAMES = ['all', 'organizer', 'guide'] as const;

export function NewsListScreen(): ReactNode {
  const {t} = useTranslation();
  const [filterName, setFilterName] =
    useState<(typeof FILTER_NAMES)[number]>('all');
  const query = useNewsList({
    kind: filterName === 'all' ? undefined : filterName,
  });
  return (
    <Screen header={<StackHeader title={t('news.title')} />}>
      <SegmentedControl
        options={FILTER_NAMES.map(value => ({
          value,
          label: t(`news.filters.${value}`),
        }))}
        value={filterName}
        onChange={setFilterName}
        className="mx-4 mb-2.5"
      />
      <QueryList
        key={filterName}
        query={query}
        items={query.data}
        keyExtractor={item => item.id}
        renderItem={({item}) => <NewsCard item={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<NewsCardSkeleton />}
        emptyState={
          <EmptyState
            title={t('news.emptyTitle')}
            message={t('news.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
