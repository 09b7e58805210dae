import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Plant} from '@frondlet/core/documents';
import {Button, Row, type Action} from '../../../../shared/components';
import {useDisclosure} from '../../../../shared/hooks/useDisclosure';
import {PlantScannerPanel} from '../../../scanning/components/PlantScannerPanel';
import type {ScanFeedback} from '../../../scanning/scanning.types';
import {
  PlantChecklistPanel,
  type PlantChecklistProps,
} from './PlantChecklistPanel';

interface SelectionButtonsProps extends PlantChecklistProps {
  /** The label of the button that opens the checklist; without it there is no such button. */
  checklistLabel?: string;
  furtherAction?: Action;
}

/** The ways to change a selection: a searchable checklist, the scanner and one further action. */
export function SelectionButtons({
  checklistLabel,
  furtherAction,
  ...checklistProps
}: SelectionButtonsProps): ReactNode {
  const {t} = useTranslation();
  const checklist = useDisclosure();
  const scanner = useDisclosure();
  const {plantIds, isSingle, scanPlant} = checklistProps.selection;
  const actions: (Action | undefined)[] = [
    checklistLabel
      ? {label: checklistLabel, icon: 'magnify', onPress: checklist.onOpen}
      : undefined,
    furtherAction,
    {
      label: t('rentals.selection.scan'),
      icon: 'qrcode-scan',
      onPress: scanner.onOpen,
    },
  ];

  function handleScan(plant: Plant): ScanFeedback {
    const feedback = scanPlant(plant);
    if (isSingle && feedback.tone !== 'warning') {
      checklist.onClose();
      scanner.onClose();
    }
    return feedback;
  }

  return (
    <>
      <Row align="stretch" isWrapping>
        {actions.map(
          (action, index) =>
            action && (
              <Button
                key={index}
                variant={
                  index === 0 && plantIds.size === 0 ? 'tinted' : 'secondary'
                }
                size="compact"
                style={[
                  styles.button,
                  index === 0 && furtherAction && styles.wideButton,
                ]}
                {...action}
              />
            ),
        )}
      </Row>
      {checklist.isOpen && (
        <PlantChecklistPanel
          {...checklistProps}
          onScanPlant={handleScan}
          onClose={checklist.onClose}
        />
      )}
      <PlantScannerPanel
        isOpen={scanner.isOpen}
        onClose={scanner.onClose}
        onScanPlant={handleScan}
        statusText={t('rentals.selection.count', {count: plantIds.size})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
  // Takes a line of its own on a phone, so that the other two buttons share the next.
  wideButton: {minWidth: 230},
});
