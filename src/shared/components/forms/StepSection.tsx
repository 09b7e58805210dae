import {useDeferredValue, type ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {Card} from '../layout/Card';
import {Stack} from '../layout/Flex';
import type {IconName} from '../ui/Icon';

export interface StepContent {
  title: string;
  icon: IconName;
  content: ReactNode;
}

interface StepSectionProps {
  step: StepContent;
  /** True for the section that received the latest press or focus. */
  isActive: boolean;
  onActivate: () => void;
}

/** In a browser that shows all steps, an edit is painted in its own section before the others render. */
export function StepSection({
  step: {title, icon, content},
  isActive,
  onActivate,
}: StepSectionProps): ReactNode {
  const isDesktop = useIsDesktop();
  const isDeferrable = isDesktop && Platform.OS === 'web';
  const card = (
    <Card title={isDesktop ? title : undefined} icon={icon}>
      <Stack gap="lg">{content}</Stack>
    </Card>
  );
  const deferredCard = useDeferredValue(isDeferrable && card);
  return (
    <View
      {...(isDeferrable && {onFocus: onActivate, onPointerDown: onActivate})}>
      {(isDeferrable && !isActive && deferredCard) || card}
    </View>
  );
}
