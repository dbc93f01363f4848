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
import {useCurrentTimeMs} from '../../hooks/device/useCurrentTimeMs';
import {useTrainingReleases} from '../../hooks/trainingReleases/useTrainingReleases';
import {TrainingOverview} from './components/TrainingOverview';
import {TrainingReleaseCard} from './components/TrainingReleaseCard';

/** Short, so that a release that was logged for the current minute counts as flying at once. */
const CLOCK_INTERVAL_MS = 5000;

export function TrainingReleasesScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const {releases, query} = useTrainingReleases();
  const addAction = {
    icon: PlusGlyph,
    onPress: () => navigation.navigate('TrainingReleaseForm'),
  };
  return (
    <Screen
      header={
        <StackHeader
          title={t('me.trainingReleases')}
          action={
            <IconButton
              {...addAction}
              label={t('trainingReleases.add')}
              variant="raised"
            />
          }
        />
      }>
      <QueryList
        query={query}
        items={releases}
        keyExtractor={release => release.id}
        renderItem={({item}) => (
          <TrainingReleaseCard release={item} nowMs={nowMs} />
        )}
        ListHeaderComponent={
          releases.length > 0 ? (
            <TrainingOverview releases={releases} nowMs={nowMs} />
          ) : null
        }
        ItemSeparatorComponent={CardSeparator}
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            title={t('trainingReleases.emptyTitle')}
            message={t('trainingReleases.emptyMessage')}
            action={{...addAction, label: t('trainingReleases.addFirst')}}
          />
        }
      />
    </Screen>
  );
}
