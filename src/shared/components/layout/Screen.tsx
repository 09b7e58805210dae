import {useContext, useMemo, useState, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type ScrollViewInstance,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  colors,
  contentWidths,
  spacing,
  TOP_BAR_HEIGHT,
  type ContentWidth,
} from '../../../theme';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {Box} from './Box';
import {DocumentTitle} from './DocumentTitle';
import {FormScrollView} from './FormScrollView';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {
  ContentStyleContext,
  ScrollLockContext,
  TabHeaderContext,
} from './screenContexts';

export interface ScreenProps extends ScreenHeaderProps {
  width?: ContentWidth;
  /** False when the child scrolls itself, as CardList does. */
  isScrollable?: boolean;
  /** False when the content draws its own header and top inset. */
  hasHeader?: boolean;
  /** Stays fixed below the content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** The frame of every screen: header, document title, insets, bounded width and keyboard avoidance. */
export function Screen({
  width = 'page',
  isScrollable = true,
  hasHeader = true,
  footer,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isScrollLocked, setIsScrollLocked] = useState(false);
  const isDesktop = useIsDesktop();
  const padding = isDesktop ? spacing.xxl : spacing.lg;
  const bottomInset = useContext(TabHeaderContext) ? 0 : insets.bottom;
  // On desktop a short form's button follows the fields instead of the window's edge.
  const hasInlineFooter =
    isDesktop && isScrollable && width === 'form' && Boolean(footer);
  const contentStyle = useMemo<ViewStyle>(
    () => ({
      width: '100%',
      maxWidth: contentWidths[width] + 2 * padding,
      alignSelf: 'center',
      paddingHorizontal: padding,
    }),
    [width, padding],
  );

  return (
    <ContentStyleContext value={contentStyle}>
      <DocumentTitle title={headerProps.title} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={
          isDesktop && hasHeader ? insets.top + TOP_BAR_HEIGHT : 0
        }
        style={[
          styles.screen,
          {paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        {hasHeader && <ScreenHeader {...headerProps} />}
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            scrollEnabled={!isScrollLocked}
            style={hasInlineFooter && styles.fittedScrollView}
            contentContainerStyle={[
              contentStyle,
              styles.content,
              {paddingBottom: spacing.xxxl + (footer ? 0 : bottomInset)},
              hasInlineFooter && styles.fittedContent,
            ]}>
            <ScrollLockContext value={setIsScrollLocked}>
              {children}
            </ScrollLockContext>
          </FormScrollView>
        ) : (
          <Box style={[styles.screen, !footer && {paddingBottom: bottomInset}]}>
            {children}
          </Box>
        )}
        {footer ? (
          <Box
            style={[
              !hasInlineFooter && styles.footer,
              {paddingBottom: bottomInset},
            ]}>
            <Box style={[contentStyle, styles.footerContent]}>{footer}</Box>
          </Box>
        ) : null}
      </KeyboardAvoidingView>
    </ContentStyleContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg},
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  fittedScrollView: {flexGrow: 0},
  fittedContent: {paddingBottom: spacing.xs},
  footerContent: {gap: spacing.sm, paddingVertical: spacing.md},
});
