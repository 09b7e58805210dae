import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  ChoiceField,
  FormPickerField,
  FormTextField,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {ErasureScope} from '../components/ErasureScope';
import {useDeletionRequestForm} from '../hooks/useDeletionRequestForm';

const SUBJECT_TYPES = ['customer', 'user'] as const;

export function RequestDeletionScreen(): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const submission = useDeletionRequestForm();
  const {
    form,
    subjectType,
    selectSubjectType,
    subjectOptions,
    existingRequest,
    canResolve,
  } = submission;
  const canSubmit = !existingRequest || existingRequest.state === 'rejected';
  return (
    <Screen
      title={t('navigation.items.RequestDeletion.label')}
      width="form"
      footer={
        canSubmit && (
          <SubmitButton form={submission} label={t('privacy.form.submit')} />
        )
      }>
      {existingRequest && (
        <Banner
          tone={canSubmit ? 'warning' : 'success'}
          message={t(`privacy.form.existingRequest.${existingRequest.state}`, {
            time: formatDateTime(
              existingRequest.resolvedAt ?? existingRequest.createdAt,
            ),
          })}
          actions={
            canResolve
              ? [
                  {
                    label: t('privacy.form.openRequest'),
                    link: {
                      name: 'DeletionRequestDetail',
                      params: {requestId: existingRequest.id},
                    },
                  },
                ]
              : undefined
          }
        />
      )}
      <Card>
        <AppText>{t('privacy.form.introduction')}</AppText>
        {subjectOptions && (
          <>
            <ChoiceField
              label={t('privacy.form.subjectType')}
              options={SUBJECT_TYPES.map(value => ({
                value,
                label: t(`privacy.subjectType.${value}`),
              }))}
              value={subjectType}
              onSelect={selectSubjectType}
            />
            <FormPickerField
              control={form.control}
              name="subjectId"
              label={t(`privacy.subjectType.${subjectType}`)}
              options={subjectOptions}
            />
          </>
        )}
        {canSubmit && (
          <FormTextField
            control={form.control}
            name="note"
            label={t('privacy.note')}
            inputType="multiline"
            isOptional
          />
        )}
      </Card>
      <ErasureScope subjectType={subjectType} />
    </Screen>
  );
}
