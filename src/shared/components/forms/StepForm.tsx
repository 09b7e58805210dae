import {useCallback, useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollViewInstance} from 'react-native';
import {tones} from '../../../theme';
import {useFormatters} from '../../hooks/useFormatters';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {BackgroundMount} from '../layout/BackgroundMount';
import {ButtonBar} from '../layout/ButtonBar';
import {Row, Stack} from '../layout/Flex';
import {Screen, type ScreenProps} from '../layout/Screen';
import {AppText} from '../ui/AppText';
import type {Action} from '../ui/Button';
import {ErrorBanner} from '../ui/ErrorBanner';
import {StepIndicator} from './StepIndicator';
import {StepSection, type StepContent} from './StepSection';

export interface FormStep extends StepContent {
  /** Names of the required items that this step still lacks, in the user's words. */
  missingItems: string[];
}

interface StepFormProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'action' | 'accessory'
> {
  steps: FormStep[];
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
  /** Disabled while any step has a missing item. */
  submitAction: Action;
  secondaryAction?: Action;
  /** The reason why the last save failed. */
  error?: string;
  /** Shown above the steps. */
  notice?: ReactNode;
}

/** A whole screen: one step at a time on a phone, and all steps as section cards on desktop. */
export function StepForm({
  steps,
  stepIndex,
  onStepChange,
  submitAction,
  secondaryAction,
  error,
  notice,
  ...screenProps
}: StepFormProps): ReactNode {
  const {t} = useTranslation();
  const {formatList} = useFormatters();
  const isDesktop = useIsDesktop();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const isFinalStep = isDesktop || stepIndex === steps.length - 1;
  const hasPreviousStep = !isDesktop && stepIndex > 0;
  const missingItems = steps.flatMap((step, index) =>
    isFinalStep || index === stepIndex ? step.missingItems : [],
  );
  const isIncomplete = missingItems.length > 0;
  const FooterLayout = isDesktop ? Row : Stack;

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [stepIndex]);

  const showPreviousStep = useCallback(
    () => onStepChange(stepIndex - 1),
    [onStepChange, stepIndex],
  );
  useHardwareBack(hasPreviousStep ? showPreviousStep : undefined);

  const footer = (
    <>
      <ErrorBanner message={error} />
      <FooterLayout gap="sm">
        {(isIncomplete || isDesktop) && (
          <Stack isFlexible={isDesktop}>
            <AppText
              variant="label"
              color={tones.warning.text}
              aria-live="polite">
              {isIncomplete &&
                t('common.missingItems', {items: formatList(missingItems)})}
            </AppText>
          </Stack>
        )}
        <ButtonBar
          buttons={[
            hasPreviousStep && {
              label: t('common.back'),
              onPress: showPreviousStep,
            },
            secondaryAction,
            isFinalStep
              ? {
                  ...submitAction,
                  isDisabled: isIncomplete || submitAction.isDisabled,
                }
              : {
                  label: t('common.next'),
                  isDisabled: isIncomplete,
                  onPress: () => onStepChange(stepIndex + 1),
                },
          ]}
        />
      </FooterLayout>
    </>
  );

  return (
    <Screen {...screenProps} footer={footer} scrollRef={scrollRef}>
      {!isDesktop && steps.length > 1 && (
        <StepIndicator
          titles={steps.map(step => step.title)}
          currentIndex={stepIndex}
        />
      )}
      {notice}
      {steps.map(
        (step, index) =>
          (isDesktop || index === stepIndex) && (
            <BackgroundMount key={step.title}>
              <StepSection
                step={step}
                isActive={index === activeIndex}
                onActivate={() => setActiveIndex(index)}
              />
            </BackgroundMount>
          ),
      )}
    </Screen>
  );
}
