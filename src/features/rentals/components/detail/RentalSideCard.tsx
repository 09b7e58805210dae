import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Rental, RentalSide, Signature} from '@frondlet/core/documents';
import {
  AppText,
  Card,
  DetailRow,
  PlantRatingChip,
  PotRatingChip,
  Stack,
} from '../../../../shared/components';
import {useDocument, useHistoryDocument} from '../../../../shared/hooks/data';
import {useFormatters} from '../../../../shared/hooks/useFormatters';
import {colors, radii} from '../../../../theme';
import {LocationText} from '../../../location/components/LocationText';
import {PhotoGrid} from '../../../photos/components/PhotoGrid';
import {ReceiptActions} from '../../../receipts/components/ReceiptActions';
import {SIGNATURE_ASPECT_RATIO, SignatureInk} from '../signature/SignatureInk';

const SIDE_ICONS = {
  out: 'truck-delivery-outline',
  return: 'keyboard-return',
} as const;

interface RentalSideCardProps {
  rental: Rental;
  side: RentalSide;
}

function SignedDetails({
  rental,
  side,
  signature: {signerName, signedAt, svgPath, snapshot},
}: RentalSideCardProps & {signature: Signature}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const isOut = side === 'out';
  const user = useDocument(
    'users',
    isOut ? rental.lenderUserId : rental.returnUserId,
  );
  const entry = useHistoryDocument(
    'conditionEntries',
    rental[`${side}ConditionId`],
  ).document;
  // The entry of an old rental is not on the device; the snapshot always is.
  const {plantRating, potRating} = entry ?? snapshot ?? {};
  const photoIds = [...rental[`${side}PhotoIds`], ...(entry?.photoIds ?? [])];

  return (
    <>
      <PhotoGrid photoIds={[...new Set(photoIds)]} />
      <Stack gap="sm">
        <DetailRow
          label={t('care.fields.plantRating')}
          value={plantRating && <PlantRatingChip rating={plantRating} />}
        />
        <DetailRow
          label={t('care.fields.potRating')}
          value={potRating && <PotRatingChip rating={potRating} />}
        />
        <DetailRow
          label={t('care.fields.note')}
          value={entry ? entry.note : snapshot?.conditionNote}
        />
        <DetailRow
          label={t('rentals.detail.time')}
          value={formatDateTime(signedAt)}
        />
        <DetailRow
          label={t('location.address')}
          value={
            <LocationText
              location={isOut ? rental.deliveryLocation : rental.returnLocation}
            />
          }
        />
        <DetailRow
          label={t(`rentals.detail.user.${side}`)}
          value={user?.displayName}
        />
        <DetailRow label={t('rentals.detail.signer')} value={signerName} />
      </Stack>
      {svgPath ? (
        <View
          accessible
          role="img"
          aria-label={t('rentals.detail.signatureOf', {name: signerName})}
          style={styles.signature}>
          <SignatureInk svgPath={svgPath} />
        </View>
      ) : null}
      <ReceiptActions rental={rental} side={side} />
    </>
  );
}

/** Everything that was captured at the handover or at the return. */
export function RentalSideCard({rental, side}: RentalSideCardProps): ReactNode {
  const {t} = useTranslation();
  const signature = rental[`${side}Signature`];
  return (
    <Card
      title={t(`domain.rentalSide.${side}`)}
      icon={SIDE_ICONS[side]}
      style={styles.card}>
      {signature ? (
        <SignedDetails rental={rental} side={side} signature={signature} />
      ) : (
        <>
          <AppText variant="hint">
            {t(`rentals.detail.unsigned.${side}`)}
          </AppText>
          <PhotoGrid photoIds={rental[`${side}PhotoIds`]} />
          <DetailRow
            label={t('location.address')}
            value={side === 'out' && rental.deliveryLocation.address}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  signature: {
    width: '100%',
    maxWidth: 340,
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.signaturePad,
  },
});
