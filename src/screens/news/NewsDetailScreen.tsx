import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useNewsItem} from '../../hooks/news/useNews';
import {isNotFoundError} from '../../services/api/problem';
import type {ScreenProps} from '../screenProps';
import {Article} from './components/Article';
import {ArticleSkeleton} from './components/ArticleSkeleton';
import {NewsActions} from './components/NewsActions';
import {NewsByline} from './components/NewsByline';
import {RelatedNews} from './components/RelatedNews';

export function NewsDetailScreen({
  route,
}: ScreenProps<'NewsDetail'>): ReactNode {
  const navigation = useNavigation();
  const query = useNewsItem(route.params.newsId);
  // A failed refetch keeps the cached item, which must not outlive its removal.
  const item = isNotFoundError(query.error) ? undefined : query.data;
  return (
    <Screen
      header={<StackHeader action={item && <NewsActions item={item} />} />}>
      <ScrollContent onRefresh={() => query.refetch()}>
        {item ? (
          <>
            <Article
              title={item.title}
              body={item.body}
              cover={item.coverUrl}
              images={item.imageUrls}
              byline={<NewsByline item={item} />}
              onOpenPhoto={(photos, initialIndex) =>
                navigation.navigate('PhotoViewer', {photos, initialIndex})
              }
            />
            <RelatedNews item={item} />
          </>
        ) : (
          <QueryFallback query={query} skeleton={<ArticleSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
