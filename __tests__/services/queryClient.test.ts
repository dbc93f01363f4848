import {queryClient, refetchOrThrow} from '../../src/services/queryClient';

function fetchRaces(queryFn: () => Promise<string>) {
  return queryClient.prefetchQuery({
    queryKey: ['races'],
    queryFn,
    retry: false,
  });
}

it('rejects with the error of a failed refetch', async () => {
  const refetch = () => fetchRaces(() => Promise.reject(new Error('timeout')));

  await expect(refetchOrThrow(refetch)).rejects.toThrow('timeout');
});

it('resolves when a refetch succeeds after a failure', async () => {
  await fetchRaces(() => Promise.reject(new Error('timeout')));
  const refetch = () => fetchRaces(() => Promise.resolve('races'));

  await expect(refetchOrThrow(refetch)).resolves.toBeUndefined();
});
