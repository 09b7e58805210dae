import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {MailState} from '@frondlet/core/mail';
import type {UserListResponse} from '@frondlet/core/users';
import {fetchUserList} from '../../../services/api/endpoints/users.api';
import {useApi} from '../../../shared/hooks/data';

const QUERY_KEY = ['userList'];
const POLL_INTERVALS_MS: [MailState, number][] = [
  ['queued', 1_000],
  ['retrying', 10_000],
];

/** Polls while an invitation's mail is not delivered, so that its outcome appears by itself. */
export function useUserList(): UseQueryResult<UserListResponse> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchUserList(api),
    refetchInterval: ({state: {data, error}}) =>
      !error &&
      POLL_INTERVALS_MS.find(([mailState]) =>
        data?.invitations.some(({mail}) => mail?.state === mailState),
      )?.[1],
  });
}

export function useUserListRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: QUERY_KEY});
}
