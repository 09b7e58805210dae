import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../shared/components';
import {RouteMenu} from './RouteMenu';

const CREATE_ROUTE_NAMES = [
  'RentOut',
  'ReturnRental',
  'RecordCare',
  'ReplacePlant',
  'PlantCreate',
  'ScanPlant',
] as const;

interface CreateSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CreateSheet({isOpen, onClose}: CreateSheetProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Sheet title={t('navigation.create')} isOpen={isOpen} onClose={onClose}>
      <RouteMenu routeNames={CREATE_ROUTE_NAMES} onNavigate={onClose} />
    </Sheet>
  );
}
