import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../../theme';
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
    <View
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
          <View key={title} style={styles.step}>
            <View style={styles.track}>
              <View
                style={[
                  styles.line,
                  isReached && styles.reached,
                  index === 0 && styles.hidden,
                ]}
              />
              <View style={[styles.circle, isReached && styles.reached]}>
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
              </View>
              <View
                style={[
                  styles.line,
                  isComplete && styles.reached,
                  index === titles.length - 1 && styles.hidden,
                ]}
              />
            </View>
            <AppText
              variant={index === currentIndex ? 'chip' : 'metadata'}
              align="center">
              {title}
            </AppText>
          </View>
        );
      })}
    </View>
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
