import {memo, type ReactNode} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {BRAND_MARK} from '@frondlet/core/brand';
import {colors} from '../../../theme';

interface BrandMarkProps {
  size: number;
}

export const BrandMark = memo(function BrandMarkView({
  size,
}: BrandMarkProps): ReactNode {
  const {viewBoxSize, path} = BRAND_MARK;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <Rect
        width={viewBoxSize}
        height={viewBoxSize}
        rx={viewBoxSize * 0.22}
        fill={colors.primary}
      />
      <Path d={path} fill={colors.onPrimary} />
    </Svg>
  );
});
