import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CompactState} from '../../../components/feedback/EmptyState';
import {
  QueryFallback,
  type QueryStatus,
} from '../../../components/feedback/QueryFallback';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {NewsCard, NewsCardSkeleton} from '../../../components/news/NewsCard';
import type {NewsSummary} from '../../../services/api/generated';

export function LatestNews({
  query,
}: {
  query: QueryStatus<NewsSummary[]>;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <SectionHeader
        title={t('news.title')}
        onSeeAll={() => navigation.navigate('NewsList')}
      />
      <View className="gap-2.5">
        {query.data === undefined && (
          <QueryFallback
            isCompact
            query={query}
            skeleton={<NewsCardSkeleton count={2} />}
          />
        )}
        {query.data?.length === 0 && (
          <CompactState
            icon={DocumentText}
            title={t('news.emptyTitle')}
            message={t('news.emptyMessage')}
          />
        )}
        {query.data?.map(item => (
          <NewsCard key={item.id} item={item} />
        ))}
      </View>
    </View>
  );
}
