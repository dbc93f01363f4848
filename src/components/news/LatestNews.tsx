import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLatestNews} from '../../hooks/news/useNews';
import {CompactState} from '../feedback/EmptyState';
import {QueryFallback} from '../feedback/QueryFallback';
import {SectionHeader} from '../layout/SectionHeader';
import {NewsCard, NewsCardSkeleton} from './NewsCard';

const ITEM_COUNT = 4;

/** Home's news section. */
export function LatestNews(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useLatestNews(ITEM_COUNT);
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
