import type {MailRequest, MailStatus} from '@frondlet/core/mail';
import {useApi} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {useLatestMail} from '../../mail/hooks/useLatestMail';
import {
  downloadStatement,
  fetchStatementMails,
  mailStatement,
} from '../billing.api';
import {ROOT_QUERY_KEY} from './useBillingQueries';

interface StatementActions {
  download: AsyncAction;
  latestMail: MailStatus | undefined;
  /** Rejects with ApiError. */
  sendMail: (request: MailRequest) => Promise<void>;
}

export function useStatementActions(statementId: string): StatementActions {
  const api = useApi();
  const {files} = useDeviceServices();
  const {latestMail, refetchMails} = useLatestMail({
    queryKey: [ROOT_QUERY_KEY, 'mails', statementId],
    queryFn: ({signal}) => fetchStatementMails(api, statementId, signal),
  });
  return {
    download: useAsyncAction(async () =>
      files.shareFile(await downloadStatement(api, statementId)),
    ),
    latestMail,
    sendMail: async request => {
      await mailStatement(api, statementId, request);
      await refetchMails();
    },
  };
}
