import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/buttons/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PlusGlyph} from '../../components/icons/glyphs';
import {CardSeparator, QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {NewsCard, NewsCardSkeleton} from '../../components/news/NewsCard';
import {useApprovedOrganizerId} from '../../hooks/account/useUserId';
import {useNewsList} from '../../hooks/news/useNews';

export function ConsoleNewsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useNewsList({organizerId: useApprovedOrganizerId()});
  const writeAction = {
    label: t('newsEditor.write'),
    icon: PlusGlyph,
    onPress: () => navigation.navigate('NewsForm'),
  };
  return (
    <Screen
      header={
        <StackHeader
          title={t('newsEditor.listTitle')}
          action={<IconButton {...writeAction} variant="raised" />}
        />
      }>
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <NewsCard
            item={item}
            isSourceHidden
            onPress={() => navigation.navigate('NewsForm', {newsId: item.id})}
          />
        )}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<NewsCardSkeleton />}
        emptyState={
          <EmptyState
            title={t('news.emptyTitle')}
            message={t('newsEditor.emptyMessage')}
            action={{...writeAction, label: t('newsEditor.writeFirst')}}
          />
        }
      />
    </Screen>
  );
}
