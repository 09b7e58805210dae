import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {appendStroke, isDot} from '@frondlet/core/signatures';
import {AppText} from '../../../../shared/components';
import {colors, radii, spacing, tones} from '../../../../theme';
import {useStrokeCapture} from '../../hooks/useStrokeCapture';
import {SIGNATURE_ASPECT_RATIO, SignatureInk} from './SignatureInk';

interface SignaturePadProps {
  svgPath: string;
  onChange: (svgPath: string) => void;
  isDisabled: boolean;
}

export function SignaturePad({
  svgPath,
  onChange,
  isDisabled,
}: SignaturePadProps): ReactNode {
  const {t} = useTranslation();
  const {activePath, viewProps} = useStrokeCapture(stroke => {
    // A stray tap on the empty pad is not a signature.
    if (svgPath !== '' || !isDot(stroke)) {
      onChange(appendStroke(svgPath, stroke));
    }
  });
  const displayedPath = svgPath + activePath;

  return (
    <View
      accessible
      role="img"
      aria-label={t('rentals.signature.pad')}
      onStartShouldSetResponder={() => !isDisabled}
      {...viewProps}
      style={[styles.pad, !isDisabled && styles.enabledPad]}>
      <View style={[styles.paper, isDisabled && styles.disabledPaper]}>
        {displayedPath === '' && (
          <AppText color={colors.textOnTint} align="center">
            {t(
              isDisabled
                ? 'rentals.signature.notReady'
                : 'rentals.signature.hint',
            )}
          </AppText>
        )}
        {!isDisabled && <View style={styles.baseline} />}
      </View>
      <SignatureInk svgPath={displayedPath} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {width: '100%', aspectRatio: SIGNATURE_ASPECT_RATIO},
  enabledPad: Platform.select<object>({
    web: {touchAction: 'none', userSelect: 'none', cursor: 'crosshair'},
    default: {},
  }),
  paper: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: tones.neutral.accent,
    backgroundColor: colors.signaturePad,
    pointerEvents: 'none',
  },
  disabledPaper: {
    borderColor: colors.borderStrong,
    backgroundColor: colors.page,
  },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: '22%',
    height: 1,
    backgroundColor: colors.borderStrong,
  },
});
