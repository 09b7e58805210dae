import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing, tones} from '../../../theme';
import {joinMetadata, type MetadataPart} from '../../utils/metadata.utils';
import {CheckboxIcon} from '../forms/Checkbox';
import {Box} from '../layout/Box';
import {AppText} from '../ui/AppText';
import type {Action} from '../ui/Button';
import {Touchable} from '../ui/Touchable';

/** CardList item heights for a ListCard without and with `detail`. */
export const LIST_CARD_HEIGHTS = {twoLines: 64, threeLines: 76} as const;

interface ListCardProps extends Pick<
  Action,
  'link' | 'onPress' | 'accessibilityLabel'
> {
  /** A 40 px thumbnail, IconTile or Avatar. */
  leading?: ReactNode;
  /** Text, or a CodeText. */
  title: ReactNode;
  metadata?: MetadataPart[];
  /** A second line of metadata. */
  detail?: MetadataPart[];
  /** A chip or figure; not a control, unless the card has neither link nor onPress. */
  trailing?: ReactNode;
  /** Marks an overdue or failed record. */
  isHighlighted?: boolean;
  /** When defined, the card is a checkbox. */
  isChecked?: boolean;
  /** Lines per text. A card in a CardList has a fixed height, and so needs the default of 1. */
  maxLineCount?: number;
}

export function ListCard({
  leading,
  title,
  metadata,
  detail,
  trailing,
  isHighlighted,
  isChecked,
  maxLineCount = 1,
  link,
  onPress,
  accessibilityLabel,
}: ListCardProps): ReactNode {
  const cardStyle = [
    styles.card,
    isHighlighted && styles.highlighted,
    isChecked && styles.active,
  ];
  const content = (
    <>
      {isChecked !== undefined && <CheckboxIcon isChecked={isChecked} />}
      {leading}
      <Box style={styles.text}>
        {typeof title === 'string' ? (
          <AppText variant="itemTitle" numberOfLines={maxLineCount}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {[metadata, detail].map((parts = [], index) => {
          const line = joinMetadata(parts);
          return line ? (
            <AppText
              key={index}
              variant="metadata"
              color={isHighlighted ? colors.textOnTint : undefined}
              numberOfLines={maxLineCount}>
              {line}
            </AppText>
          ) : null;
        })}
      </Box>
      {trailing ? <Box style={styles.trailing}>{trailing}</Box> : null}
    </>
  );

  if (!link && !onPress) {
    return <Box style={cardStyle}>{content}</Box>;
  }
  return (
    <Touchable
      {...(isChecked !== undefined && {
        role: 'checkbox',
        'aria-checked': isChecked,
      })}
      aria-label={accessibilityLabel}
      link={link}
      onPress={() => onPress?.()}
      style={cardStyle}
      activeStyle={styles.active}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    minHeight: LIST_CARD_HEIGHTS.twoLines,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: {
    borderColor: tones.danger.accent,
    backgroundColor: tones.danger.background,
  },
  active: {borderColor: colors.primary},
  text: {flex: 1, gap: 2},
  trailing: {alignItems: 'flex-end', gap: spacing.xs, maxWidth: '45%'},
});
