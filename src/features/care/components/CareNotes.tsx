import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Row, Stack, TextLink} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {colors, radii, spacing} from '../../../theme';

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LENGTH = 240;

/** The species' care notes; nothing when it has none. */
export function CareNotes({speciesId}: {speciesId: string}): ReactNode {
  const {t} = useTranslation();
  const species = useDocument('species', speciesId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!species?.careNotes) {
    return null;
  }
  const isCollapsed =
    !isExpanded && species.careNotes.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <Row align="flex-start" style={styles.notes}>
      <Icon name="leaf" size={18} color={colors.primary} />
      <Stack gap="xs" isFlexible>
        <AppText variant="label" color={colors.primary}>
          {t('care.notes.title', {name: species.commonName})}
        </AppText>
        <AppText
          variant="cell"
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {species.careNotes}
        </AppText>
        {isCollapsed && (
          <TextLink
            variant="label"
            label={t('care.notes.expand')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notes: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
});
