import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SIGNATURE_VIEW_BOX} from '@frondlet/core/documents';
import {SIGNATURE_INK_WIDTH} from '@frondlet/core/signatures';
import {colors} from '../../../../theme';

const {width, height} = SIGNATURE_VIEW_BOX;

export const SIGNATURE_ASPECT_RATIO = width / height;

/** Draws `svgPath` over its parent. */
export function SignatureInk({svgPath}: {svgPath: string}): ReactNode {
  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {svgPath !== '' && (
          <Path
            d={svgPath}
            fill="none"
            stroke={colors.signatureInk}
            strokeWidth={SIGNATURE_INK_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
