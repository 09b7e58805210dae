import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DATE_ORDERS,
  isRequiredField,
  listImportFields,
  listMissingFields,
} from '@frondlet/core/imports';
import {
  AppText,
  Banner,
  Card,
  Checkbox,
  ChoiceField,
  PickerField,
  Stack,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import type {ImportDraft, ImportFlow} from '../hooks/useImportFlow';
import {formatColumnName} from '../imports.utils';

interface ColumnsStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
}

export function ColumnsStep({flow, draft}: ColumnsStepProps): ReactNode {
  const {t} = useTranslation();
  const {formatList} = useFormatters();
  const {layout, upload} = draft;
  const {columnMapping, sheetIndex, sheetNames, ambiguousDate} = layout;
  const missingFields = listMissingFields(flow.collection, columnMapping);
  const options = layout.columns.map(column => ({
    value: String(column.index),
    label: formatColumnName(column, t),
    description:
      joinMetadata(column.sampleValues).replace(/\s+/g, ' ') ||
      t('imports.columns.empty'),
  }));
  const unusedNames = layout.columns
    .filter(
      ({index, sampleValues}) =>
        sampleValues.length > 0 &&
        !Object.values(columnMapping).includes(index),
    )
    .map(column => formatColumnName(column, t));

  return (
    <>
      {ambiguousDate ? (
        <Card title={t('imports.dateOrder.title')} icon="calendar-question">
          <ChoiceField
            label={t('imports.dateOrder.question', {date: ambiguousDate})}
            hint={t('imports.dateOrder.hint')}
            options={DATE_ORDERS.map(value => ({
              value,
              label: t(`imports.dateOrder.${value}`),
            }))}
            value={upload.options.dateOrder}
            onSelect={dateOrder => flow.selectDateOrder(draft, dateOrder)}
          />
        </Card>
      ) : null}
      <Card title={t('imports.columns.title')} icon="table-column">
        <Stack gap="lg">
          <AppText variant="hint">{t('imports.columns.hint')}</AppText>
          {sheetNames.length > 1 && (
            <PickerField
              label={t('imports.columns.sheet')}
              hint={t('imports.columns.sheetHint')}
              options={sheetNames.map((label, index) => ({
                value: String(index),
                label,
              }))}
              value={String(sheetIndex)}
              onChange={value =>
                flow.selectTable(draft, {sheetIndex: Number(value)})
              }
            />
          )}
          {!layout.isHeaderRecognized && (
            <Checkbox
              label={t('imports.columns.hasHeader')}
              isChecked={layout.headerRowNumber !== undefined}
              onChange={hasHeader =>
                flow.selectTable(draft, {sheetIndex, hasHeader})
              }
            />
          )}
          {listImportFields(flow.collection).map(field => {
            const value = columnMapping[field]?.toString();
            return (
              <PickerField
                key={field}
                label={t(`imports.fields.${field}`)}
                isOptional={!isRequiredField(field)}
                isClearable={!isRequiredField(field)}
                placeholder={
                  isRequiredField(field) ? undefined : t('imports.columns.none')
                }
                hint={
                  options.find(option => option.value === value)?.description
                }
                error={
                  missingFields.includes(field)
                    ? t('imports.columns.required')
                    : undefined
                }
                options={options}
                value={value}
                onChange={index =>
                  flow.mapColumn(
                    draft,
                    field,
                    index ? Number(index) : undefined,
                  )
                }
              />
            );
          })}
          {unusedNames.length > 0 && missingFields.length === 0 && (
            <Banner
              tone="neutral"
              message={t('imports.columns.unused', {
                count: unusedNames.length,
                names: formatList(unusedNames),
              })}
            />
          )}
        </Stack>
      </Card>
    </>
  );
}
