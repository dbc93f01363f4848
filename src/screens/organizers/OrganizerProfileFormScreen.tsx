import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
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
import {showToast} from '../../services/toast';
import {OrganizerForm} from './components/OrganizerForm';

export function OrganizerProfileFormScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useOwnOrganizer();
  const {mutateAsync: saveProfile} = useSaveOrganizer('profile');

  function handleSaved(): void {
    showToast({message: t('organizerForm.saved')});
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title={t('organizerForm.profileTitle')} />}>
      {query.data ? (
        <OrganizerForm
          organizer={query.data}
          submitLabel={t('organizerForm.save')}
          onSubmit={saveProfile}
          onSaved={handleSaved}
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<RowSkeleton count={3} />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
