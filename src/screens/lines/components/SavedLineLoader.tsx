import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SignInRequired} from '../../../components/account/SignInRequired';
import {
  QueryFallback,
  type QueryStatus,
} from '../../../components/feedback/QueryFallback';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {StackHeader} from '../../../components/layout/StackHeader';
import {useSavedLines, type MyLine} from '../../../hooks/lines/useSavedLines';
import {NotFoundScreen} from '../../notFound/NotFoundScreen';

/** The screen for a line whose source has not loaded. */
export function LineFallback({
  title,
  query,
}: {
  title: string;
  query: QueryStatus;
}): ReactNode {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-80 rounded-large" />
      <SkeletonBlock className="h-28 rounded-large" />
    </Skeleton>
  );
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}

interface SavedLineLoaderProps {
  lineId: string;
  renderLine: (line: MyLine) => ReactNode;
}

export function SavedLineLoader({
  lineId,
  renderLine,
}: SavedLineLoaderProps): ReactNode {
  const {t} = useTranslation();
  const {lines, query} = useSavedLines();
  const line = lines.find(({id}) => id === lineId);
  if (line) {
    return renderLine(line);
  }
  return (
    <SignInRequired>
      {query.isSuccess && !query.isFetching ? (
        <NotFoundScreen />
      ) : (
        <LineFallback title={t('me.savedLines')} query={query} />
      )}
    </SignInRequired>
  );
}
