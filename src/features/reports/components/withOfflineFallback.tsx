import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Row} from '../../../shared/components';
import {useIsOnline} from '../../../shared/hooks/data';
import {spacing, tones} from '../../../theme';

/** Returns a screen that renders `TableScreen` online and the device's own `ListScreen` offline. */
export function withOfflineFallback(
  TableScreen: ComponentType,
  ListScreen: ComponentType,
): ComponentType {
  return function OfficeScreen(): ReactNode {
    const {t} = useTranslation();
    return useIsOnline() ? (
      <TableScreen />
    ) : (
      <>
        <Row justify="center" style={styles.notice}>
          <Icon name="cloud-off-outline" size={16} color={tones.info.text} />
          <AppText variant="cell" color={tones.info.text}>
            {t('reports.table.offline')}
          </AppText>
        </Row>
        <ListScreen />
      </>
    );
  };
}

const styles = StyleSheet.create({
  notice: {padding: spacing.sm, backgroundColor: tones.info.background},
});
