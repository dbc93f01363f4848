import type {UseQueryResult} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {
  useOwnOrganizer,
  useSaveOrganizer,
} from '../../hooks/organizers/useOwnOrganizer';
import type {OwnOrganizer} from '../../services/api/generated';
import {ApplicationInvitation} from './components/ApplicationInvitation';
import {ApplicationStatus} from './components/ApplicationStatus';
import {OrganizerForm} from './components/OrganizerForm';
import {StatusReason} from './components/StatusReason';

function ApplicationContent({
  query,
}: {
  query: UseQueryResult<OwnOrganizer | null>;
}): ReactNode {
  const {t} = useTranslation();
  const {mutateAsync: sendApplication} = useSaveOrganizer('application');
  const [isEditing, setIsEditing] = useState(false);
  const organizer = query.data;

  if (organizer === undefined) {
    return (
      <ScrollContent>
        <QueryFallback query={query} skeleton={<RowSkeleton count={3} />} />
      </ScrollContent>
    );
  }
  if (organizer && !isEditing) {
    return (
      <ApplicationStatus
        organizer={organizer}
        onRefresh={() => query.refetch()}
        onEdit={() => setIsEditing(true)}
      />
    );
  }
  return (
    <OrganizerForm
      organizer={organizer}
      introduction={
        organizer ? (
          <StatusReason reason={organizer.statusReason} />
        ) : (
          <ApplicationInvitation />
        )
      }
      submitLabel={t('organizerApplication.send')}
      onSubmit={sendApplication}
      onSaved={() => setIsEditing(false)}
    />
  );
}

export function OrganizerApplicationScreen(): ReactNode {
  const {t} = useTranslation();
  const query = useOwnOrganizer();
  return (
    <Screen header={<StackHeader title={t('organizerApplication.title')} />}>
      <ApplicationContent query={query} />
    </Screen>
  );
}
