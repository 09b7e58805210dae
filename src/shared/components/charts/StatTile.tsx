import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RouteTarget} from '../../../app/navigation/route.types';
import {colors, radii, spacing, type Tone} from '../../../theme';
import {AppText} from '../ui/AppText';
import type {IconName} from '../ui/Icon';
import {IconTile} from '../ui/IconTile';
import {Touchable} from '../ui/Touchable';

interface StatTileProps {
  icon: IconName;
  tone?: Tone;
  value: string;
  label: string;
  link?: RouteTarget;
}

export function StatTile({
  icon,
  tone,
  value,
  label,
  link,
}: StatTileProps): ReactNode {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={44} />
      <View style={styles.text}>
        <AppText variant="tabTitle">{value}</AppText>
        <AppText variant="hint">{label}</AppText>
      </View>
    </>
  );
  return link ? (
    <Touchable
      aria-label={`${value} ${label}`}
      link={link}
      style={styles.tile}
      activeStyle={styles.active}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.tile}>{content}</View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: {borderColor: colors.primary},
  text: {flex: 1},
});
