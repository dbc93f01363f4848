import type {UseQueryResult} from '@tanstack/react-query';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getProblem} from '../../services/api/problem';
import {describeError} from '../../services/errorMessages';
import {OfflineGlyph} from '../icons/glyphs';
import {EmptyState} from './EmptyState';

export type QueryStatus = Pick<
  UseQueryResult,
  'data' | 'error' | 'fetchStatus'
> & {refetch: () => Promise<unknown>};

/** The content for a query that has no data: its skeleton, the offline state, or the error with a retry. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryStatus;
  skeleton: ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={OfflineGlyph}
        tone="warning"
        title={t('offline.emptyTitle')}
        message={t('offline.emptyMessage')}
      />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') {
    return skeleton;
  }
  if (getProblem(query.error)?.status === 404) {
    return (
      <EmptyState
        icon={SearchNormal1}
        title={t('states.notFoundTitle')}
        message={t('errors.notFound')}
      />
    );
  }
  return (
    <EmptyState
      icon={Danger}
      tone="danger"
      title={t('states.loadFailedTitle')}
      message={describeError(query.error)}
      action={{
        label: t('common.tryAgain'),
        icon: Refresh,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
