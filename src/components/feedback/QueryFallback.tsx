import type {UseQueryResult} from '@tanstack/react-query';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getPermanentProblem, isNotFoundError} from '../../services/api/problem';
import {describeError} from '../../services/errorMessages';
import {OfflineGlyph, SearchGlyph} from '../icons/glyphs';
import {CompactState, EmptyState} from './EmptyState';

export type QueryStatus<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'fetchStatus'
> & {refetch: () => Promise<unknown>};

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton: ReactNode;
  /** For one section among several on a screen. */
  isCompact?: boolean;
}

/** The content for a query that has no data: its skeleton, the offline state, or the error with a retry. */
export function QueryFallback({
  query,
  skeleton,
  isCompact = false,
}: QueryFallbackProps): ReactNode {
  const {t} = useTranslation();
  const State = isCompact ? CompactState : EmptyState;
  if (query.fetchStatus === 'paused') {
    return (
      <State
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
  if (isNotFoundError(query.error)) {
    return (
      <State
        icon={SearchGlyph}
        title={t('states.notFoundTitle')}
        message={t('errors.notFound')}
      />
    );
  }
  const retryAction = {
    label: t('common.tryAgain'),
    icon: Refresh,
    onPress: () => void query.refetch(),
  };
  return (
    <State
      icon={Danger}
      tone="danger"
      title={t('states.loadFailedTitle')}
      message={describeError(query.error)}
      action={getPermanentProblem(query.error) ? undefined : retryAction}
    />
  );
}
