import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../../shared/components';
import {UnfinishedFlows} from '../../rentals/components/UnfinishedFlows';
import {useUnfinishedFlows} from '../../rentals/hooks/useUnfinishedFlows';

export function UnfinishedFlowsButton(): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const total = useUnfinishedFlows().length;
  const isAvailable = total > 0;
  if (isOpen && !isAvailable) {
    setIsOpen(false);
  }
  return (
    isAvailable && (
      <>
        <Button
          variant="tinted"
          size="compact"
          icon="file-sign"
          label={t('reports.rentals.unfinished', {total})}
          onPress={() => setIsOpen(true)}
        />
        <Sheet
          title={t('domain.collection.rentals')}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}>
          <UnfinishedFlows />
        </Sheet>
      </>
    )
  );
}
