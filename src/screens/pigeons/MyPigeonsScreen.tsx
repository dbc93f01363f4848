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
import {useMyPigeons} from '../../hooks/pigeons/useMyPigeons';
import {PigeonCard} from './components/PigeonCard';

export function MyPigeonsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pigeons, query} = useMyPigeons();
  const addAction = {
    label: t('pigeons.add'),
    icon: PlusGlyph,
    onPress: () => navigation.navigate('PigeonForm'),
  };
  return (
    <Screen
      header={
        <StackHeader
          title={t('pigeons.title')}
          action={<IconButton {...addAction} variant="raised" />}
        />
      }>
      <QueryList
        query={query}
        items={pigeons}
        keyExtractor={pigeon => pigeon.id}
        renderItem={({item}) => <PigeonCard pigeon={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            title={t('pigeons.emptyTitle')}
            message={t('pigeons.emptyMessage')}
            action={{...addAction, label: t('pigeons.addFirst')}}
          />
        }
      />
    </Screen>
  );
}
