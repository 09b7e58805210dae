import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollViewInstance} from 'react-native';
import {Banner, Screen, StepIndicator} from '../../../shared/components';
import {useIsOnline} from '../../../shared/hooks/data';
import {useHardwareBack} from '../../../shared/hooks/useHardwareBack';
import {ColumnsStep} from '../components/ColumnsStep';
import {FileStep} from '../components/FileStep';
import {ImportFooter} from '../components/ImportFooter';
import {OutcomeStep} from '../components/OutcomeStep';
import {IMPORT_STEPS, useImportFlow} from '../hooks/useImportFlow';

export function ImportScreen(): ReactNode {
  const {t} = useTranslation();
  const flow = useImportFlow();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const {state, errorText} = flow;
  const isFileStep = state.step === 'file';

  useHardwareBack(flow.showPreviousStep);
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [state.step]);

  return (
    <Screen
      title={
        isFileStep ? t('imports.title') : t(`imports.titles.${flow.collection}`)
      }
      subtitle={isFileStep ? undefined : state.draft.upload.file.fileName}
      width={'result' in state ? 'page' : 'form'}
      scrollRef={scrollRef}
      footer={
        (errorText || !isFileStep) && (
          <>
            {errorText ? (
              <Banner
                tone="danger"
                message={
                  state.step === 'preview'
                    ? t('imports.failed', {reason: errorText})
                    : errorText
                }
              />
            ) : null}
            <ImportFooter key={state.step} flow={flow} />
          </>
        )
      }>
      <StepIndicator
        titles={IMPORT_STEPS.map(step => t(`imports.steps.${step}`))}
        currentIndex={IMPORT_STEPS.indexOf(state.step)}
      />
      {!isOnline && isFileStep && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('imports.offline')}
        />
      )}
      {isFileStep && <FileStep flow={flow} problem={state.problem} />}
      {state.step === 'columns' && (
        <ColumnsStep flow={flow} draft={state.draft} />
      )}
      {'result' in state && (
        <OutcomeStep
          key={state.step}
          step={state.step}
          upload={state.draft.upload}
          result={state.result}
        />
      )}
    </Screen>
  );
}
