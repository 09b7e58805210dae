import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlantStatus} from '@frondlet/core/documents';
import {isPlantEventAllowed} from '@frondlet/core/plants';
import {Checkbox, ChoiceField} from '../../../shared/components';

interface InCareFieldProps {
  status: PlantStatus;
  /** Undefined keeps the plant's status. */
  value: boolean | undefined;
  onChange: (inCare: boolean | undefined) => void;
}

export function InCareField({
  status,
  value,
  onChange,
}: InCareFieldProps): ReactNode {
  const {t} = useTranslation();
  if (isPlantEventAllowed(status, 'clearInCare')) {
    return (
      <ChoiceField
        label={t('care.inCare.question')}
        options={[
          {value: 'keep', label: t('care.inCare.keep')},
          {value: 'clear', label: t('care.inCare.clear')},
        ]}
        value={value === false ? 'clear' : 'keep'}
        onSelect={choice => onChange(choice === 'clear' ? false : undefined)}
      />
    );
  }
  return (
    isPlantEventAllowed(status, 'setInCare') && (
      <Checkbox
        label={t('care.inCare.set')}
        description={t('care.inCare.setHint')}
        isChecked={value === true}
        onChange={isChecked => onChange(isChecked || undefined)}
      />
    )
  );
}
