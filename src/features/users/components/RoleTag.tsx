import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Role} from '@frondlet/core/documents';
import {AppText} from '../../../shared/components';
import {radii, spacing, tones} from '../../../theme';

const ROLE_TONES = {admin: tones.info, staff: tones.neutral} as const;

export function RoleTag({role}: {role: Role}): ReactNode {
  const {t} = useTranslation();
  const {background, text} = ROLE_TONES[role];
  return (
    <View style={[styles.tag, {backgroundColor: background}]}>
      <AppText variant="chip" color={text}>
        {t(`domain.role.${role}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderRadius: radii.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
});
