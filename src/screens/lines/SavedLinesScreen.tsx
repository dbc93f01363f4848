import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/buttons/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {PlusGlyph} from '../../components/icons/glyphs';
import {CardSeparator, QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {useSavedLines} from '../../hooks/lines/useSavedLines';
import {SavedLineCard} from './components/SavedLineCard';

export function SavedLinesScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {lines, query} = useSavedLines();
  const drawAction = {
    icon: PlusGlyph,
    onPress: () => navigation.navigate('DrawLine'),
  };
  return (
    <Screen
      header={
        <StackHeader
          title={t('me.savedLines')}
          action={
            <IconButton
              {...drawAction}
              label={t('lines.draw')}
              variant="raised"
            />
          }
        />
      }>
      <QueryList
        query={query}
        items={lines}
        keyExtractor={line => line.id}
        renderItem={({item}) => <SavedLineCard line={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            title={t('lines.emptyTitle')}
            message={t('lines.emptyMessage')}
            action={{...drawAction, label: t('lines.drawFirst')}}
          />
        }
      />
    </Screen>
  );
}
