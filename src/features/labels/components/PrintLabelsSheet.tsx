import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  countLabelsPerSheet,
  LABEL_SHEET_LAYOUTS,
  MAX_LABEL_COUNT,
  PAPER_SIZES,
} from '@frondlet/core/labels';
import {
  Banner,
  ButtonBar,
  ChoiceField,
  ErrorBanner,
  FormTextField,
  Sheet,
} from '../../../shared/components';
import {usePrintLabels} from '../hooks/usePrintLabels';
import type {LabelSelection} from '../labels.api';

interface PrintLabelsSheetProps {
  selection: LabelSelection;
  labelCount: number;
  onClose: () => void;
}

export function PrintLabelsSheet({
  selection,
  labelCount,
  onClose,
}: PrintLabelsSheetProps): ReactNode {
  const {t} = useTranslation();
  const {form, paperSize, errorText, isRunning, runAction} = usePrintLabels(
    selection,
    onClose,
  );
  const exceedsLimit = labelCount > MAX_LABEL_COUNT;
  return (
    <Sheet
      title={t('labels.title', {count: labelCount})}
      isOpen
      onClose={onClose}
      footer={
        <ButtonBar
          buttons={[
            {
              label: t('labels.createPdf'),
              icon: 'file-download-outline',
              isDisabled: exceedsLimit,
              isLoading: isRunning,
              onPress: runAction,
            },
          ]}
        />
      }>
      <ChoiceField
        label={t('labels.paper')}
        hint={t('labels.paperHint', {
          labelCount: countLabelsPerSheet(paperSize),
          productName: LABEL_SHEET_LAYOUTS[paperSize].productName,
        })}
        options={PAPER_SIZES.map(size => ({
          value: size,
          label: t(`labels.paperSize.${size}`),
        }))}
        value={paperSize}
        onSelect={size => form.setValue('paperSize', size)}
      />
      <FormTextField
        control={form.control}
        name="skipCount"
        inputType="integer"
        isOptional
        label={t('labels.skipCount')}
        hint={t('labels.skipCountHint')}
        placeholder="0"
      />
      {exceedsLimit && (
        <Banner
          tone="warning"
          message={t('labels.limitExceeded', {limit: MAX_LABEL_COUNT})}
        />
      )}
      <ErrorBanner message={errorText} />
    </Sheet>
  );
}
