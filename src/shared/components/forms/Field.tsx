import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewInstance} from 'react-native';
import {colors} from '../../../theme';
import {Box} from '../layout/Box';
import {ScrollToFieldContext} from '../layout/screenContexts';
import {AppText} from '../ui/AppText';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const fieldRef = useRef<ViewInstance>(null);
  const scrollToField = useContext(ScrollToFieldContext);

  useEffect(() => {
    if (error && fieldRef.current) {
      scrollToField?.(fieldRef.current);
    }
  }, [error, scrollToField]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <Box style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {isOptional && <AppText variant="hint">{t('common.optional')}</AppText>}
      </Box>
      {children}
      {error ? (
        <AppText role="alert" variant="hint" color={colors.danger}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="hint">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
