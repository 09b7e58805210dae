import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CARE_TYPES} from '@frondlet/core/documents';
import {AppText, Field, Icon, Row, Touchable} from '../../../shared/components';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {CARE_TYPE_ICONS} from '../../../shared/utils/appearance.utils';
import {colors, radii, spacing} from '../../../theme';
import type {CareForm} from '../hooks/useCareForm';

export function CareTypeField({form}: {form: CareForm}): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const fieldLabel = t('care.form.careTypes');
  return (
    <Field label={fieldLabel}>
      <Row role="group" aria-label={fieldLabel} align="stretch" isWrapping>
        {CARE_TYPES.map(type => {
          const label = t(`domain.careType.${type}`);
          const isChecked = form.values.careTypes.includes(type);
          return (
            <Touchable
              key={type}
              role="checkbox"
              aria-label={label}
              aria-checked={isChecked}
              onPress={() => form.toggleCareType(type)}
              style={[
                styles.tile,
                isDesktop && styles.desktopTile,
                isChecked && styles.checked,
              ]}
              activeStyle={styles.active}>
              <Icon
                name={CARE_TYPE_ICONS[type]}
                size={22}
                color={isChecked ? colors.onPrimary : colors.primary}
              />
              <AppText
                variant="chip"
                align="center"
                color={isChecked ? colors.onPrimary : colors.textOnTint}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  desktopTile: {flexBasis: '15%'},
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
  active: {borderColor: colors.primary},
});
