import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {
  AddResultsData,
  DeleteResultData,
  ManagedResult,
  Options,
  ReleaseClaimData,
  SavedResults,
  UpdateResultData,
} from '../../services/api/generated';
import {
  addResultsMutation,
  deleteResultMutation,
  releaseClaimMutation,
  updateResultMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import {invalidateOperations} from '../../services/queryClient';
import {refreshRaceResults} from './refreshRaceResults';

// A write that timed out may have been stored, so each one refreshes after a failure too.

export function useAddResults(): UseMutationResult<
  SavedResults,
  Error,
  Options<AddResultsData>
> {
  return useMutation({...addResultsMutation(), onSettled: refreshRaceResults});
}

export function useUpdateResult(): UseMutationResult<
  ManagedResult,
  Error,
  Options<UpdateResultData>
> {
  return useMutation({
    ...updateResultMutation(),
    onSettled: refreshRaceResults,
  });
}

export function useDeleteResult(): UseMutationResult<
  unknown,
  Error,
  Options<DeleteResultData>
> {
  return useMutation({
    ...deleteResultMutation(),
    onSettled: refreshRaceResults,
  });
}

export function useReleaseFancierClaim(): UseMutationResult<
  unknown,
  Error,
  Options<ReleaseClaimData>
> {
  return useMutation({
    ...releaseClaimMutation(),
    onSettled: () =>
      invalidateOperations(['getManagedResult', 'listManagedResults']),
  });
}
