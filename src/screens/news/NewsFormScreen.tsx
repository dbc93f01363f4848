import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useNewsItem} from '../../hooks/news/useNews';
import type {ScreenProps} from '../screenProps';
import {NewsForm} from './components/NewsForm';

function StoredNewsForm({newsId}: {newsId: string}): ReactNode {
  const query = useNewsItem(newsId);
  return query.data ? (
    <NewsForm item={query.data} />
  ) : (
    <ScrollContent>
      <QueryFallback query={query} skeleton={<RowSkeleton count={3} />} />
    </ScrollContent>
  );
}

export function NewsFormScreen({route}: ScreenProps<'NewsForm'>): ReactNode {
  const {t} = useTranslation();
  const newsId = route.params?.newsId;
  return (
    <Screen
      header={
        <StackHeader
          title={t(newsId ? 'newsEditor.edit' : 'newsEditor.write')}
        />
      }>
      {newsId ? <StoredNewsForm newsId={newsId} /> : <NewsForm />}
    </Screen>
  );
}
