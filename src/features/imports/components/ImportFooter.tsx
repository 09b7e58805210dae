import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listMissingFields} from '@frondlet/core/imports';
import {
  AppText,
  ButtonBar,
  ProgressBar,
  Stack,
} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {tones} from '../../../theme';
import {createReportLink} from '../../reports/utils/reportLink.utils';
import type {ImportFlow} from '../hooks/useImportFlow';
import {useImportProgress} from '../hooks/useImportProgress';

const DOUBLE_CLICK_INTERVAL_MS = 400;

function ImportProgress({totalCount}: {totalCount: number}): ReactNode {
  const {t} = useTranslation();
  const storedCount = useImportProgress();
  const text =
    storedCount > 0
      ? t('imports.progress.storing', {storedCount, totalCount})
      : t('imports.progress.sending');
  return (
    <Stack gap="xs">
      <AppText variant="label">{text}</AppText>
      <ProgressBar
        fraction={storedCount / totalCount}
        accessibilityLabel={text}
      />
    </Stack>
  );
}

export function ImportFooter({flow}: {flow: ImportFlow}): ReactNode {
  const {t} = useTranslation();
  const {formatList} = useFormatters();
  const {replaceWith} = useAppNavigation();
  const {state, collection, isRunning} = flow;
  // The import button replaces Next, so a double click would skip the preview.
  const [canConfirm, setCanConfirm] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setCanConfirm(true),
      DOUBLE_CLICK_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  if (state.step === 'file') {
    return null;
  }
  const {draft} = state;
  const backButton = {
    label: t('common.back'),
    isDisabled: isRunning,
    onPress: flow.showPreviousStep,
  };

  if (state.step === 'columns') {
    const {layout, upload} = draft;
    const missingItems = [
      ...listMissingFields(collection, layout.columnMapping).map(field =>
        t(`imports.fields.${field}`),
      ),
      ...(layout.ambiguousDate && !upload.options.dateOrder
        ? [t('imports.dateOrder.title')]
        : []),
    ];
    return (
      <>
        {missingItems.length > 0 && (
          <AppText
            variant="label"
            color={tones.warning.text}
            aria-live="polite">
            {t('common.missingItems', {items: formatList(missingItems)})}
          </AppText>
        )}
        <ButtonBar
          buttons={[
            backButton,
            {
              label: t('common.next'),
              isDisabled: missingItems.length > 0,
              isLoading: isRunning,
              onPress: () => flow.showPreview(draft),
            },
          ]}
        />
      </>
    );
  }

  const {createdCount} = state.result;
  return state.step === 'preview' ? (
    <>
      {isRunning && <ImportProgress totalCount={createdCount} />}
      <ButtonBar
        buttons={[
          backButton,
          createdCount > 0
            ? {
                label: t(`imports.submit.${collection}`, {count: createdCount}),
                isLoading: isRunning,
                isDisabled: !canConfirm,
                onPress: () => flow.confirmImport(draft),
              }
            : {label: t('imports.otherFile'), onPress: flow.showFileStep},
        ]}
      />
    </>
  ) : (
    <ButtonBar
      buttons={[
        {label: t('imports.otherFile'), onPress: flow.showFileStep},
        {
          label: t(`imports.result.view.${collection}`),
          onPress: () => replaceWith(createReportLink(collection)),
        },
      ]}
    />
  );
}
