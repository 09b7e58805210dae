import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../../../theme';
import {AppText} from '../ui/AppText';
import type {IconName} from '../ui/Icon';
import {IconTile} from '../ui/IconTile';
import {Box} from './Box';
import {Row} from './Flex';

interface CardProps {
  title?: string;
  icon?: IconName;
  /** A link, button or chip at the right of the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  icon,
  accessory,
  style,
  children,
}: CardProps): ReactNode {
  return (
    <Box style={[styles.card, style]}>
      {title ? (
        <Row>
          {icon && <IconTile icon={icon} size={32} />}
          <AppText
            variant={icon ? 'title' : 'sectionLabel'}
            headingLevel={2}
            style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      ) : null}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: {flex: 1},
});
