import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  ButtonBar,
  Card,
  ChoiceField,
  Columns,
  ErrorBanner,
  FormDateField,
  FormPickerField,
  FormTextField,
} from '../../../shared/components';
import {useIsOnline} from '../../../shared/hooks/data';
import type {RentalConflict} from '../hooks/useRentalConflict';

const ACTIONS = ['assignPlant', 'acceptDates', 'cancel'] as const;
const DATE_FIELDS = ['startDate', 'plannedReturnDate', 'returnDate'] as const;

interface ResolutionCardProps {
  conflict: RentalConflict;
  isReturned: boolean;
}

export function ResolutionCard({
  conflict: {form, plantOptions, resolution},
  isReturned,
}: ResolutionCardProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {control} = form;
  const action = useWatch({control, name: 'action'});
  const needsConnection = !isOnline && action !== 'cancel';
  return (
    <Card title={t('sync.conflict.resolutionHeading')}>
      <ChoiceField
        label={t('sync.conflict.question')}
        hint={t(`sync.conflict.hint.${action}`)}
        options={ACTIONS.map(value => ({
          value,
          label: t(`sync.conflict.action.${value}`),
        }))}
        value={action}
        onSelect={value => form.setValue('action', value)}
      />
      {action === 'assignPlant' && (
        <FormPickerField
          control={control}
          name="plantId"
          label={t('sync.conflict.plantId')}
          options={plantOptions}
        />
      )}
      {action === 'acceptDates' && (
        <Columns minColumnWidth={180}>
          {DATE_FIELDS.filter(name => isReturned || name !== 'returnDate').map(
            name => (
              <FormDateField
                key={name}
                control={control}
                name={name}
                label={t(`sync.conflict.${name}`)}
              />
            ),
          )}
        </Columns>
      )}
      {action !== 'cancel' && (
        <FormTextField
          control={control}
          name="note"
          label={t('sync.conflict.note')}
          isOptional
        />
      )}
      {needsConnection && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message={t('sync.conflict.needsConnection')}
        />
      )}
      <ErrorBanner message={resolution.errorText} />
      <ButtonBar
        buttons={[
          {
            label: t(`sync.conflict.submit.${action}`),
            variant: action === 'cancel' ? 'danger' : 'primary',
            isDisabled: needsConnection,
            isLoading: resolution.isRunning,
            onPress: resolution.runAction,
          },
        ]}
      />
    </Card>
  );
}
