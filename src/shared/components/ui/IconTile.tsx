import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radii, tones, type Tone} from '../../../theme';
import {Box} from '../layout/Box';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export const IconTile = memo(function IconTileView({
  icon,
  tone = 'primary',
  size = 40,
  isRound,
}: IconTileProps): ReactNode {
  const borderRadius = isRound ? radii.pill : radii.card;
  return (
    <Box
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: tones[tone].background,
        },
      ]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        color={tones[tone].text}
      />
    </Box>
  );
});

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
