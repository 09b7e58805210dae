import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {PlantScanner} from '../components/PlantScanner';

export function ScanPlantScreen(): ReactNode {
  const {t} = useTranslation();
  const {replaceWith} = useAppNavigation();
  const isFocused = useIsFocused();
  return (
    <Screen title={t('scanning.screenTitle')} width="form">
      {isFocused && (
        <PlantScanner
          onScanPlant={plant =>
            replaceWith({name: 'PlantDetail', params: {plantId: plant.id}})
          }
        />
      )}
    </Screen>
  );
}
