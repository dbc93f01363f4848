import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {
  CreateRaceData,
  DeleteRaceData,
  Options,
  PostponeRaceData,
  Race,
  SetRaceStatusData,
  UpdateRaceData,
} from '../../services/api/generated';
import {
  createRaceMutation,
  deleteRaceMutation,
  getRaceOptions,
  postponeRaceMutation,
  setRaceStatusMutation,
  updateRaceMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import {invalidateOperations, queryClient} from '../../services/queryClient';
import {showErrorToast} from '../../services/toast';
import {refreshRaceResults} from '../arrivals/refreshRaceResults';

function refreshRaceLists(): void {
  void invalidateOperations(['listRaces', 'listMyRaces']);
}

const CACHE_UPDATES = {
  async onSuccess(race: Race): Promise<void> {
    const {queryKey} = getRaceOptions({path: {id: race.id}});
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, race);
    refreshRaceLists();
  },
  // The write may have been refused because the cached race is stale, or stored although it timed out.
  onError(): void {
    void invalidateOperations(['getRace', 'listRaces']);
  },
};

export function useCreateRace(): UseMutationResult<
  Race,
  Error,
  Options<CreateRaceData>
> {
  return useMutation({...createRaceMutation(), ...CACHE_UPDATES});
}

export function useUpdateRace(): UseMutationResult<
  Race,
  Error,
  Options<UpdateRaceData>
> {
  return useMutation({
    ...updateRaceMutation(),
    ...CACHE_UPDATES,
    // An edit can recompute the speeds and provisional ranks.
    onSettled: refreshRaceResults,
  });
}

export function useSetRaceStatus(): UseMutationResult<
  Race,
  Error,
  Options<SetRaceStatusData>
> {
  return useMutation({...setRaceStatusMutation(), ...CACHE_UPDATES});
}

export function usePostponeRace(): UseMutationResult<
  Race,
  Error,
  Options<PostponeRaceData>
> {
  return useMutation({...postponeRaceMutation(), ...CACHE_UPDATES});
}

export function useDeleteRace(): UseMutationResult<
  unknown,
  Error,
  Options<DeleteRaceData>
> {
  return useMutation({
    ...deleteRaceMutation(),
    onSuccess: refreshRaceLists,
    onError: showErrorToast,
  });
}
