import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../../shared/components';
import {radii, spacing, tones} from '../../../theme';
import {useSyncAlert} from '../hooks/useSyncAlert';

/** Clears the phone's screen header and the desktop's top bar. */
const TOP_OFFSET = 80;
/** These screens show the problems themselves. */
const EXCLUDED_ROUTE_NAMES = ['SyncStatus', 'RentalConflict'];

interface SyncAlertsProps {
  focusedRouteName?: string;
}

/** A non-modal overlay, so that it does not interrupt a signature. */
export function SyncAlerts({
  focusedRouteName = '',
}: SyncAlertsProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const alert = useSyncAlert();
  if (!alert || EXCLUDED_ROUTE_NAMES.includes(focusedRouteName)) {
    return null;
  }
  return (
    <View style={[styles.layer, {top: insets.top + TOP_OFFSET}]}>
      <View style={[styles.frame, {borderColor: tones[alert.tone].accent}]}>
        <Banner
          tone={alert.tone}
          title={alert.title}
          message={alert.message}
          actions={[
            {label: t('sync.alert.review'), onPress: alert.openDetails},
            {label: t('sync.alert.later'), onPress: alert.dismissAlert},
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  frame: {
    width: '100%',
    maxWidth: 420,
    borderWidth: 1.5,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
