import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Organizer} from '../../services/api/generated';
import {getOrganizerOptions} from '../../services/api/generated/@tanstack/react-query.gen';

export function useOrganizer(organizerId: string): UseQueryResult<Organizer> {
  return useQuery(getOrganizerOptions({path: {id: organizerId}}));
}
