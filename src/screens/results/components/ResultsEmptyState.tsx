import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {
  PigeonGlyph,
  PlusGlyph,
  SearchGlyph,
} from '../../../components/icons/glyphs';
import {useRequireSignIn} from '../../../hooks/account/useRequireSignIn';
import {useIsSignedIn} from '../../../hooks/account/useUserId';
import type {Race} from '../../../services/api/generated';
import {formatDayAndTime} from '../../../services/timeFormat';
import type {ResultFilter} from '../resultItems';

interface ResultsEmptyStateProps {
  race: Race;
  filter: ResultFilter;
  search: string;
}

export function ResultsEmptyState({
  race,
  filter,
  search,
}: ResultsEmptyStateProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const entriesAction = race.hasEntryList
    ? {
        label: t('results.openEntries'),
        onPress: () =>
          navigation.navigate('RaceEntries', {raceId: race.id, search}),
      }
    : undefined;

  if (filter === 'mine' && !isSignedIn) {
    return (
      <EmptyState
        icon={PigeonGlyph}
        title={t('me.visitorTitle')}
        message={t('signIn.invitation')}
        action={{label: t('signIn.title'), onPress: () => void requireSignIn()}}
      />
    );
  }
  if (search !== '') {
    return (
      <EmptyState
        icon={SearchGlyph}
        title={t('results.noMatchTitle')}
        message={t(
          race.status === 'live'
            ? 'results.noMatchLiveMessage'
            : 'results.noMatchMessage',
        )}
        action={entriesAction}
      />
    );
  }
  if (filter === 'mine') {
    return (
      <EmptyState
        icon={PigeonGlyph}
        title={t('results.noneMineTitle')}
        message={t('pigeons.emptyMessage')}
        action={{
          label: t('pigeons.add'),
          icon: PlusGlyph,
          onPress: () => navigation.navigate('PigeonForm'),
        }}
      />
    );
  }
  const status = race.status === 'draft' ? 'upcoming' : race.status;
  return (
    <EmptyState
      title={t(`results.empty.${status}.title`)}
      message={t(`results.empty.${status}.message`, {
        time: formatDayAndTime(race.releaseAt, race.utcOffset),
      })}
      action={entriesAction}
    />
  );
}
