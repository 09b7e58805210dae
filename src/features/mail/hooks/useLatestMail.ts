import {useQuery, type UseQueryOptions} from '@tanstack/react-query';
import type {MailStatus} from '@frondlet/core/mail';
import {getMailPollInterval} from '../mail.utils';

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
      getMailPollInterval([state.data?.mails[0]?.state]),
  });
  return {latestMail: data?.mails[0], refetchMails: refetch};
}
