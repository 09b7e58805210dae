import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  IconButton,
  StepForm,
  type Action,
  type FormStep,
} from '../../../../shared/components';
import {useRouteParams} from '../../../../shared/hooks/useAppNavigation';
import {joinMetadata} from '../../../../shared/utils/metadata.utils';
import type {RentalFlow} from '../../hooks/useRentalFlow';

interface FlowStepFormProps {
  flow: RentalFlow;
  steps: FormStep[];
  secondaryAction?: Action;
  /** Shown above the steps. */
  summary?: ReactNode;
}

/** The frame that all flows share: header, notices, Discard and Complete. */
export function FlowStepForm({
  flow,
  steps,
  secondaryAction,
  summary,
}: FlowStepFormProps): ReactNode {
  const {t} = useTranslation();
  const [params] = useRouteParams<'RentOut'>();
  const {start, lines, persistence} = flow;
  // A user who opened the unfinished flow or the draft itself needs no explanation.
  const [isResumedImplicitly] = useState(
    start.origin !== 'new' &&
      !params.formId &&
      !(start.origin === 'savedDraft' && params.rentalId),
  );
  const isOnInitialStep =
    persistence.stepIndex === (start.values.stepIndex ?? 0);
  const firstSnapshot = lines[0]?.snapshot;

  return (
    <StepForm
      title={t(`rentals.${start.kind}.title`)}
      subtitle={
        lines.length > 1 && start.kind !== 'replacePlant'
          ? joinMetadata([
              t('domain.plantCount', {count: lines.length}),
              firstSnapshot?.customerName,
            ])
          : joinMetadata([firstSnapshot?.plantCode, firstSnapshot?.speciesName])
      }
      accessory={
        persistence.isStarted && (
          <IconButton
            icon="trash-can-outline"
            label={t('common.discard.confirm')}
            onPress={flow.discardFlow}
          />
        )
      }
      notice={
        <>
          {isResumedImplicitly && isOnInitialStep && (
            <Banner
              tone="info"
              icon="history"
              message={t(
                start.origin === 'savedDraft'
                  ? 'rentals.draft.resumed'
                  : 'rentals.unfinished.resumed',
              )}
              actions={[
                {
                  label: t('rentals.unfinished.startNew'),
                  onPress: flow.startNewFlow,
                },
              ]}
            />
          )}
          {persistence.hasSaveFailed && (
            <Banner tone="warning" message={t('rentals.unfinished.notKept')} />
          )}
          {summary}
        </>
      }
      steps={steps}
      stepIndex={persistence.stepIndex}
      onStepChange={persistence.changeStep}
      secondaryAction={secondaryAction}
      submitAction={{
        label: t('rentals.complete'),
        isDisabled: flow.isStoringPhotos,
        isLoading: flow.isSaving,
        onPress: flow.completeFlow,
      }}
      error={flow.errorText}
    />
  );
}
