import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StatementDetail} from '@frondlet/core/billing';
import {
  AppText,
  ErrorBanner,
  ErrorState,
  NotFoundScreen,
  Screen,
  SkeletonList,
  type Action,
  type ButtonProps,
} from '../../../shared/components';
import {ActionScreen} from '../../../shared/components/layout/ActionScreen';
import {getErrorCode, useDocument} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {MailSheet} from '../../mail/components/MailSheet';
import {MailStatusBanner} from '../../mail/components/MailStatusBanner';
import {LineTable} from '../components/LineTable';
import {StatementSummaryCard} from '../components/StatementSummaryCard';
import {VoidStatementSheet} from '../components/VoidStatementSheet';
import {useStatement} from '../hooks/useBillingQueries';
import {useStatementActions} from '../hooks/useStatementActions';

function StatementPage({statement}: {statement: StatementDetail}): ReactNode {
  const {t} = useTranslation();
  const mailSheet = useDisclosure();
  const voidSheet = useDisclosure();
  const {id, statementNumber, status, isVoidable} = statement;
  const customer = useDocument('customers', statement.customerId);
  const {download, latestMail, sendMail} = useStatementActions(id);
  const voidAction: ButtonProps | undefined = isVoidable
    ? {
        label: t('billing.voiding.open'),
        icon: 'cancel',
        variant: 'secondary',
        onPress: voidSheet.onOpen,
      }
    : undefined;
  const downloadAction: Action = {
    label: t('billing.statement.download'),
    icon: 'file-download-outline',
    isLoading: download.isRunning,
    onPress: download.runAction,
  };
  const mailAction: Action | undefined =
    status === 'issued' && !customer?.erasedAt
      ? {
          label: t('billing.statement.mail'),
          icon: 'email-outline',
          onPress: mailSheet.onOpen,
        }
      : undefined;

  return (
    <ActionScreen
      title={t('billing.statementTitle', {statementNumber})}
      editAction={voidAction}
      actions={mailAction ? [downloadAction, mailAction] : [downloadAction]}>
      <ErrorBanner message={download.errorText} />
      <MailStatusBanner mail={latestMail} />
      <StatementSummaryCard statement={statement} />
      <LineTable lines={statement.lines} currency={statement.currency} />
      {status === 'issued' && !isVoidable && (
        <AppText variant="hint">{t('billing.voiding.notLatest')}</AppText>
      )}
      {mailSheet.isOpen && (
        <MailSheet
          title={t('billing.statement.mailTitle')}
          defaultRecipient={customer?.email ?? ''}
          onSend={sendMail}
          onClose={mailSheet.onClose}
        />
      )}
      <VoidStatementSheet
        statement={statement}
        isOpen={voidSheet.isOpen}
        onClose={voidSheet.onClose}
      />
    </ActionScreen>
  );
}

export function StatementDetailScreen(): ReactNode {
  const {t} = useTranslation();
  const [{statementId}] = useRouteParams<'StatementDetail'>();
  const {data, error, refetch} = useStatement(statementId);
  if (data) {
    return <StatementPage statement={data} />;
  }
  if (['not_found', 'invalid_request'].includes(getErrorCode(error))) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={t('billing.statement.title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={3} />
      )}
    </Screen>
  );
}
