import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLatestNews} from '../../hooks/news/useNews';
import {AppText} from '../base/AppText';
import {Card} from '../base/Card';
import {QueryFallback} from '../feedback/QueryFallback';
import {IconCircle} from '../icons/IconCircle';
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
            query={query}
            skeleton={<NewsCardSkeleton count={2} />}
          />
        )}
        {query.data?.length === 0 && (
          <Card className="flex-row items-center gap-3 p-4">
            <IconCircle icon={DocumentText} size={44} />
            <AppText color="textSecondary" className="flex-1">
              {t('news.emptyMessage')}
            </AppText>
          </Card>
        )}
        {query.data?.map(item => (
          <NewsCard key={item.id} item={item} />
        ))}
      </View>
    </View>
  );
}
