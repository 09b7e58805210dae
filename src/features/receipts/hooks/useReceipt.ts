import {useQuery} from '@tanstack/react-query';
import type {MailState, MailStatus} from '@frondlet/core/mail';
import type {ReceiptMailFields} from '@frondlet/core/receipts';
import {MINUTE_MS, SECOND_MS} from '../../../config';
import {useApi, useSyncNow, useSyncStatus} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {
  downloadReceipt,
  fetchReceiptMails,
  mailReceipt,
  type ReceiptReference,
} from '../receipts.api';

const POLL_INTERVALS_MS: Record<MailState, number | false> = {
  queued: 2 * SECOND_MS,
  retrying: MINUTE_MS,
  sent: false,
  failed: false,
};

interface Receipt {
  download: AsyncAction;
  latestMail: MailStatus | undefined;
  /** Rejects with ApiError. */
  sendMail: (fields: ReceiptMailFields) => Promise<void>;
}

/** Both actions sync first, so that the server has the signature and its photos. */
export function useReceipt(reference: ReceiptReference): Receipt {
  const api = useApi();
  const syncNow = useSyncNow();
  const {files} = useDeviceServices();
  const mailQuery = useQuery({
    queryKey: ['receiptMails', reference],
    queryFn: ({signal}) => fetchReceiptMails(api, reference, signal),
    // While work is pending, the server may not have this signature.
    enabled: useSyncStatus(
      ({isOnline, pendingCount}) => isOnline && pendingCount === 0,
    ),
    refetchInterval: ({state}) =>
      POLL_INTERVALS_MS[state.data?.mails[0]?.state ?? 'sent'],
  });
  return {
    download: useAsyncAction(async () => {
      await syncNow();
      await files.shareFile(await downloadReceipt(api, reference));
    }),
    latestMail: mailQuery.data?.mails[0],
    sendMail: async fields => {
      await syncNow();
      await mailReceipt(api, reference, fields);
      await mailQuery.refetch();
    },
  };
}
