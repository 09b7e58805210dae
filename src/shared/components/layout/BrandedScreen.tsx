import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../../theme';
import {AppText} from '../ui/AppText';
import {BrandMark} from '../ui/BrandMark';
import {LanguageSwitch} from '../ui/LanguageSwitch';
import {Screen} from './Screen';

interface BrandedScreenProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The frame of the screens outside a session: mark, title, a narrow form and the language switch. */
export function BrandedScreen({
  title,
  subtitle,
  children,
}: BrandedScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen title={title} width="narrow" hasHeader={false}>
      <View style={[styles.content, {paddingTop: insets.top}]}>
        <View style={styles.heading}>
          <BrandMark size={80} />
          <AppText
            variant="pageTitle"
            headingLevel={1}
            align="center"
            style={styles.title}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              color={colors.textSecondary}
              align="center"
              style={styles.subtitle}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
      <View style={styles.languageSwitch}>
        <LanguageSwitch />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg},
  heading: {alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm},
  title: {alignSelf: 'stretch', marginTop: spacing.md},
  subtitle: {alignSelf: 'stretch'},
  languageSwitch: {alignItems: 'center'},
});
