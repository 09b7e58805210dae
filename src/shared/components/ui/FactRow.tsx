import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from '../layout/Flex';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface FactRowProps {
  icon: IconName;
  label: string;
  /** The row is omitted when the text is empty. */
  text: string | undefined;
  trailing?: ReactNode;
}

/** A label above its text, for values that are too long for DetailRow's column. */
export function FactRow({
  icon,
  label,
  text,
  trailing,
}: FactRowProps): ReactNode {
  if (!text) {
    return null;
  }
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} size={36} />
      <View style={styles.text}>
        <AppText variant="metadata">{label}</AppText>
        <AppText selectable>{text}</AppText>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
