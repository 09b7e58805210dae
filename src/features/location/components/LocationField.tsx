import type {TFunction} from 'i18next';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {Location} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import {
  IconButton,
  Pill,
  Row,
  Stack,
  TextField,
} from '../../../shared/components';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {colors, MIN_TARGET_SIZE, spacing} from '../../../theme';
import type {LocationCapture} from '../hooks/useLocationCapture';
import {listDistinctAddresses} from '../location.utils';

const MAX_SUGGESTION_COUNT = 4;

interface LocationFieldProps {
  capture: LocationCapture;
  label?: string;
  /** Earlier locations whose addresses are offered, most relevant first. */
  suggestedLocations?: readonly Location[];
}

function describeCapture(
  {status, location}: LocationCapture,
  t: TFunction,
): string {
  if (location.source === 'manual') {
    return t('location.source.manual');
  }
  if (status !== 'ok') {
    return t(`location.hint.${status}`);
  }
  if (!location.address) {
    return t('location.hint.coordinatesOnly');
  }
  return t(
    location.isApproximate ? 'location.hint.approximate' : 'location.hint.ok',
  );
}

export function LocationField({
  capture,
  label,
  suggestedLocations,
}: LocationFieldProps): ReactNode {
  const {t} = useTranslation();
  const {openSystemSettings} = useDeviceServices();
  const {status, location} = capture;
  const suggestedAddresses = useMemo(
    () =>
      listDistinctAddresses(suggestedLocations ?? []).slice(
        0,
        MAX_SUGGESTION_COUNT,
      ),
    [suggestedLocations],
  );
  return (
    <Stack gap="xs">
      <TextField
        label={label ?? t('location.address')}
        icon="map-marker-outline"
        hint={describeCapture(capture, t)}
        value={capture.addressText}
        onChangeText={capture.changeAddress}
        maxLength={LIMITS.freeTextLength}
        autoCorrect={false}
        trailing={
          status === 'locating' ? (
            <ActivityIndicator
              aria-hidden
              color={colors.primary}
              style={styles.spinner}
            />
          ) : (
            <IconButton
              icon="crosshairs-gps"
              label={t('location.refresh')}
              onPress={capture.refreshPosition}
            />
          )
        }
      />
      {status === 'denied' && openSystemSettings && (
        <Row>
          <Pill
            icon="cog-outline"
            label={t('location.openSettings')}
            onPress={openSystemSettings}
          />
        </Row>
      )}
      {suggestedAddresses.length > 0 && (
        <Row
          isWrapping
          role="radiogroup"
          aria-label={t('location.earlierAddresses')}
          style={styles.suggestions}>
          {suggestedAddresses.map(address => (
            <Pill
              key={address}
              role="radio"
              icon="history"
              label={address}
              isSelected={address === location.address}
              onPress={() => capture.changeAddress(address)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  spinner: {width: MIN_TARGET_SIZE},
  suggestions: {rowGap: 0, columnGap: spacing.sm},
});
