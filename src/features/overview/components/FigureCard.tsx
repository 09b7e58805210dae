import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  Icon,
  IconTile,
  SkeletonList,
  Touchable,
  type IconName,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {colors, radii, spacing, type Tone} from '../../../theme';
import type {Figure} from '../hooks/useOverview';
import {PreviewRow, type PreviewRowProps} from './PreviewRow';

const CARD_APPEARANCES = {
  overdue: {icon: 'clock-alert-outline', tone: 'danger'},
  dueThisWeek: {icon: 'calendar-arrow-left', tone: 'info'},
  poorCondition: {icon: 'leaf-off', tone: 'warning'},
  handovers: {icon: 'truck-delivery-outline', tone: 'primary'},
  returns: {icon: 'keyboard-return', tone: 'primary'},
  care: {icon: 'watering-can-outline', tone: 'primary'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

interface FigureCardProps<Row> {
  name: keyof typeof CARD_APPEARANCES;
  figure: Figure<Row>;
  describeRow: (row: Row) => PreviewRowProps;
}

/** A count that links to its table, over the table's first rows. */
export function FigureCard<Row extends {id: string}>({
  name,
  figure: {page, link},
  describeRow,
}: FigureCardProps<Row>): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  if (!page) {
    return <SkeletonList rowCount={4} />;
  }
  const {icon, tone} = CARD_APPEARANCES[name];
  const label = t(`overview.${name}.title`);
  const value = formatNumber(page.totalCount);
  const isEmpty = page.totalCount === 0;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('statistics.labelledValue', {label, value})}
        link={link}
        style={styles.header}
        activeStyle={styles.activeHeader}>
        <IconTile icon={icon} tone={isEmpty ? 'neutral' : tone} size={32} />
        <AppText variant="itemTitle" style={styles.title}>
          {label}
        </AppText>
        <AppText variant="tabTitle">{value}</AppText>
        <Icon name="chevron-right" />
      </Touchable>
      <View style={styles.divider} />
      {isEmpty && (
        <AppText variant="hint" align="center" style={styles.emptyText}>
          {t(`overview.${name}.empty`)}
        </AppText>
      )}
      {page.rows.map(row => (
        <PreviewRow key={row.id} {...describeRow(row)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 0, padding: spacing.sm},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    borderRadius: radii.control,
  },
  activeHeader: {backgroundColor: colors.page},
  title: {flex: 1},
  divider: {
    height: 1,
    marginVertical: 6,
    marginHorizontal: -spacing.sm,
    backgroundColor: colors.border,
  },
  emptyText: {marginVertical: 'auto', padding: spacing.lg},
});
