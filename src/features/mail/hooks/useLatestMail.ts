import {useQuery, type UseQueryOptions} from '@tanstack/react-query';
import type {MailState, MailStatus} from '@frondlet/core/mail';
import {MINUTE_MS, SECOND_MS} from '../../../config';

const POLL_INTERVALS_MS: Record<MailState, number | false> = {
  queued: 2 * SECOND_MS,
  retrying: MINUTE_MS,
  sent: false,
  failed: false,
};

interface LatestMail {
  latestMail: MailStatus | undefined;
  refetchMails: () => Promise<unknown>;
}

/** Polls a record's mails, newest first, until the latest is sent or has failed. */
export function useLatestMail(
  options: UseQueryOptions<{mails: MailStatus[]}>,
): LatestMail {
  const {data, refetch} = useQuery({
    ...options,
    refetchInterval: ({state}) =>
      POLL_INTERVALS_MS[state.data?.mails[0]?.state ?? 'sent'],
  });
  return {latestMail: data?.mails[0], refetchMails: refetch};
}
