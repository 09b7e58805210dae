import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, type ButtonProps} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import type {LabelSelection} from '../labels.api';
import {PrintLabelsSheet} from './PrintLabelsSheet';

interface PrintLabelsButtonProps {
  selection: LabelSelection;
  variant?: ButtonProps['variant'] | 'icon';
}

export function PrintLabelsButton({
  selection,
  variant = 'secondary',
}: PrintLabelsButtonProps): ReactNode {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const labelCount = selection.filter
    ? selection.plantCount
    : selection.plantIds.length;
  const action = {
    icon: 'printer-outline',
    label: t('labels.print', {count: labelCount}),
    isDisabled: labelCount === 0,
    onPress: sheet.onOpen,
  } as const;
  return (
    <>
      {variant === 'icon' ? (
        <IconButton {...action} />
      ) : (
        <Button {...action} variant={variant} size="compact" />
      )}
      {sheet.isOpen && (
        <PrintLabelsSheet
          selection={selection}
          labelCount={labelCount}
          onClose={sheet.onClose}
        />
      )}
    </>
  );
}
