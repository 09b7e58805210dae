import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText, Button, ModalPanel, Row} from '../../../shared/components';
import {spacing} from '../../../theme';
import {PlantScanner, type PlantScannerProps} from './PlantScanner';

interface PlantScannerPanelProps extends PlantScannerProps {
  isOpen: boolean;
  onClose: () => void;
  /** The running total, such as "3 plants selected". */
  statusText?: string;
}

export function PlantScannerPanel({
  isOpen,
  onClose,
  onScanPlant,
  statusText,
}: PlantScannerPanelProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ModalPanel
      title={t('scanning.panelTitle')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Row gap="md">
          <AppText variant="bodyStrong" style={styles.status}>
            {statusText}
          </AppText>
          <Button
            label={t('common.done')}
            onPress={onClose}
            style={styles.button}
          />
        </Row>
      }>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}>
        <PlantScanner onScanPlant={onScanPlant} />
      </ScrollView>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg},
  status: {flex: 1},
  button: {minWidth: 120},
});
