import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CARE_TYPES} from '@frondlet/core/documents';
import {ChoiceField} from '../../../shared/components';
import {CARE_TYPE_ICONS} from '../../../shared/utils/appearance.utils';
import type {CareForm} from '../hooks/useCareForm';

export function CareTypeField({form}: {form: CareForm}): ReactNode {
  const {t} = useTranslation();
  return (
    <ChoiceField
      label={t('care.form.careTypes')}
      options={CARE_TYPES.map(type => ({
        value: type,
        label: t(`domain.careType.${type}`),
        icon: CARE_TYPE_ICONS[type],
      }))}
      value={form.values.careTypes}
      onSelect={form.toggleCareType}
    />
  );
}
