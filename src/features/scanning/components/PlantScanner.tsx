import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {decodeLabelPayload} from '@frondlet/core/labels';
import {LIMITS} from '@frondlet/core/limits';
import {Banner, Stack} from '../../../shared/components';
import {useResolveScannedPlant} from '../hooks/useResolveScannedPlant';
import type {ScanFeedback, ScanPlantHandler} from '../scanning.types';
import {CodeField} from './CodeField';
import {QrViewfinder} from './QrViewfinder';

export interface PlantScannerProps {
  onScanPlant: ScanPlantHandler;
}

/** Identifies one plant after another by camera, typed code or keyboard-style scanner. */
export function PlantScanner({onScanPlant}: PlantScannerProps): ReactNode {
  const {t} = useTranslation();
  const resolveScannedPlant = useResolveScannedPlant();
  const [feedback, setFeedback] = useState<ScanFeedback | void>();

  function describeUnknownText(text: string): string {
    if (decodeLabelPayload(text)) {
      return t('scanning.unknownLabel');
    }
    return text.length > LIMITS.plantCodeLength
      ? t('scanning.notALabel')
      : t('scanning.unknownCode', {code: text});
  }

  function handleText(text: string): void {
    const plant = resolveScannedPlant(text);
    setFeedback(
      plant
        ? onScanPlant(plant)
        : {tone: 'warning', message: describeUnknownText(text)},
    );
  }

  return (
    <Stack style={styles.scanner}>
      <CodeField onSubmitText={handleText} />
      {feedback ? <Banner {...feedback} /> : null}
      <QrViewfinder onDecodeText={handleText} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  scanner: {flexGrow: 1},
});
