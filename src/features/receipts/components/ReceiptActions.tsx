import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Rental, RentalSide} from '@frondlet/core/documents';
import {Button, ErrorBanner, Row, Stack} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {MailSheet} from '../../mail/components/MailSheet';
import {MailStatusBanner} from '../../mail/components/MailStatusBanner';
import {useReceipt} from '../hooks/useReceipt';

interface ReceiptActionsProps {
  rental: Pick<Rental, 'id' | 'customerId'>;
  /** A side that is signed. */
  side: RentalSide;
}

export function ReceiptActions({rental, side}: ReceiptActionsProps): ReactNode {
  const {t} = useTranslation();
  const customer = useDocument('customers', rental.customerId);
  const mailSheet = useDisclosure();
  const {download, latestMail, sendMail} = useReceipt({
    rentalId: rental.id,
    receiptType: side,
  });
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    style: styles.button,
  } as const;
  return (
    <Stack gap="sm">
      <Row align="stretch" isWrapping>
        <Button
          {...buttonProps}
          icon="file-download-outline"
          label={t('receipts.download')}
          accessibilityLabel={t(`receipts.downloadSide.${side}`)}
          isLoading={download.isRunning}
          onPress={download.runAction}
        />
        {!customer?.erasedAt && (
          <Button
            {...buttonProps}
            icon="email-outline"
            label={t('receipts.mail.open')}
            accessibilityLabel={t(`receipts.mail.openSide.${side}`)}
            onPress={mailSheet.onOpen}
          />
        )}
      </Row>
      <ErrorBanner message={download.errorText} />
      <MailStatusBanner mail={latestMail} />
      {mailSheet.isOpen && (
        <MailSheet
          title={t('receipts.mail.title')}
          defaultRecipient={customer?.email ?? ''}
          onSend={sendMail}
          onClose={mailSheet.onClose}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
