import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EMPTY_LOCATION, type Location} from '@frondlet/core/documents';
import {AppText} from '../../../shared/components';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {colors} from '../../../theme';
import {formatCoordinates, formatLocation} from '../location.utils';

interface LocationTextProps {
  location: Location | undefined;
}

/** A recorded address, above its origin and coordinates. */
export function LocationText({
  location = EMPTY_LOCATION,
}: LocationTextProps): ReactNode {
  const {t} = useTranslation();
  const {address, accuracyM, source} = location;
  const text = formatLocation(location, t);
  if (!text) {
    return (
      <AppText color={colors.textSecondary}>
        {t('location.notRecorded')}
      </AppText>
    );
  }
  return (
    <View style={styles.container}>
      <AppText selectable>{text}</AppText>
      <AppText selectable variant="metadata">
        {joinMetadata([
          source !== 'none' && t(`location.source.${source}`),
          address && formatCoordinates(location),
          accuracyM !== undefined &&
            t('location.accuracy', {metres: Math.round(accuracyM)}),
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 2, maxWidth: '100%'},
});
