import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {PostOrganizer} from '../../services/api/generated';
import {getOrganizerOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {useApprovedOrganizerId} from '../account/useUserId';

/** Returns the organizer in whose name the user can post. It has a generic name until it loads, as when offline. */
export function usePostOrganizer(): PostOrganizer | null {
  const {t} = useTranslation();
  const id = useApprovedOrganizerId();
  const {data} = useQuery({
    ...getOrganizerOptions({path: {id: id ?? ''}}),
    enabled: id !== undefined,
  });
  if (id === undefined) {
    return null;
  }
  return {
    id,
    name: data?.name ?? t('me.roles.organizer'),
    logoUrl: data?.logoUrl ?? null,
  };
}
