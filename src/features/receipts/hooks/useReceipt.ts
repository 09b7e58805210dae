import type {MailRequest, MailStatus} from '@frondlet/core/mail';
import {useApi, useSyncNow, useSyncStatus} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {useLatestMail} from '../../mail/hooks/useLatestMail';
import {
  downloadReceipt,
  fetchReceiptMails,
  mailReceipt,
  type ReceiptReference,
} from '../receipts.api';

interface Receipt {
  download: AsyncAction;
  latestMail: MailStatus | undefined;
  /** Rejects with ApiError. */
  sendMail: (fields: MailRequest) => Promise<void>;
}

/** Both actions sync first, so that the server has the signature and its photos. */
export function useReceipt(reference: ReceiptReference): Receipt {
  const api = useApi();
  const syncNow = useSyncNow();
  const {files} = useDeviceServices();
  const {latestMail, refetchMails} = useLatestMail({
    queryKey: ['receiptMails', reference],
    queryFn: ({signal}) => fetchReceiptMails(api, reference, signal),
    // While work is pending, the server may not have this signature.
    enabled: useSyncStatus(
      ({isOnline, pendingCount}) => isOnline && pendingCount === 0,
    ),
  });
  return {
    download: useAsyncAction(async () => {
      await syncNow();
      await files.shareFile(await downloadReceipt(api, reference));
    }),
    latestMail,
    sendMail: async fields => {
      await syncNow();
      await mailReceipt(api, reference, fields);
      await refetchMails();
    },
  };
}
