import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';
import {Box} from '../layout/Box';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';

interface StepIndicatorProps {
  titles: readonly string[];
  currentIndex: number;
}

export function StepIndicator({
  titles,
  currentIndex,
}: StepIndicatorProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Box
      accessible
      role="group"
      aria-label={t('common.stepProgress', {
        number: currentIndex + 1,
        total: titles.length,
        title: titles[currentIndex] ?? '',
      })}
      style={styles.row}>
      {titles.map((title, index) => {
        const isReached = index <= currentIndex;
        const isComplete = index < currentIndex;
        return (
          <Box key={title} style={styles.step}>
            <Box style={styles.track}>
              <Box
                style={[
                  styles.line,
                  isReached && styles.reached,
                  index === 0 && styles.hidden,
                ]}
              />
              <Box style={[styles.circle, isReached && styles.reached]}>
                {isComplete ? (
                  <Icon name="check" size={16} color={colors.onPrimary} />
                ) : (
                  <AppText
                    variant="chip"
                    allowFontScaling={false}
                    color={isReached ? colors.onPrimary : colors.textOnTint}>
                    {index + 1}
                  </AppText>
                )}
              </Box>
              <Box
                style={[
                  styles.line,
                  isComplete && styles.reached,
                  index === titles.length - 1 && styles.hidden,
                ]}
              />
            </Box>
            <AppText
              variant={index === currentIndex ? 'chip' : 'metadata'}
              align="center">
              {title}
            </AppText>
          </Box>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  step: {flex: 1, gap: spacing.xs},
  track: {flexDirection: 'row', alignItems: 'center'},
  line: {flex: 1, height: 2, backgroundColor: colors.skeleton},
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  reached: {backgroundColor: colors.primary},
  hidden: {opacity: 0},
});
