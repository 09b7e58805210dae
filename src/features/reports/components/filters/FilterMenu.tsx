import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewInstance,
} from 'react-native';
import type {ListParams} from '../../../../app/navigation/route.types';
import {
  ContentStyleContext,
  ModalPanel,
  Pill,
} from '../../../../shared/components';
import {useIsDesktop} from '../../../../shared/hooks/useIsDesktop';
import {colors, radii, spacing} from '../../../../theme';
import {useTableParams} from '../../hooks/useTableParams';

interface FilterMenuProps {
  label: string;
  /** Describes the current value; absent while the filter is unset. */
  valueText?: string;
  width: number;
  /** Fixes the height, for a virtualised list. */
  height?: number;
  /** `applyParams` closes the menu and changes the table's URL parameters. */
  renderContent: (
    closeMenu: () => void,
    applyParams: (changes: ListParams) => void,
  ) => ReactNode;
}

/** A pill that opens its content below itself on desktop, and in a panel on a phone. */
export function FilterMenu({
  label,
  valueText,
  width,
  height,
  renderContent,
}: FilterMenuProps): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const windowSize = useWindowDimensions();
  const anchorRef = useRef<ViewInstance>(null);
  const [position, setPosition] = useState<{left: number; top: number}>();
  const [, changeParams] = useTableParams();
  const closeMenu = (): void => setPosition(undefined);

  function applyParams(changes: ListParams): void {
    closeMenu();
    // A navigation renders synchronously, and so would keep the menu on screen.
    setTimeout(() => changeParams(changes), 0);
  }

  function openMenu(): void {
    if (isDesktop) {
      anchorRef.current?.measureInWindow((left, top, _width, anchorHeight) =>
        setPosition({left, top: top + anchorHeight}),
      );
    } else {
      setPosition({left: 0, top: 0});
    }
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <Pill
        label={
          valueText
            ? t('reports.filters.applied', {label, value: valueText})
            : label
        }
        accessibilityLabel={t('reports.filters.applied', {
          label,
          value: valueText ?? t('common.all'),
        })}
        trailingIcon="chevron-down"
        isSelected={valueText !== undefined}
        onPress={openMenu}
      />
      {position && !isDesktop && (
        <ModalPanel title={label} isOpen onClose={closeMenu}>
          {renderContent(closeMenu, applyParams)}
        </ModalPanel>
      )}
      {position && isDesktop && (
        <Modal aria-label={label} transparent onRequestClose={closeMenu}>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={closeMenu}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.menu,
              {
                width,
                height,
                top: position.top,
                left: Math.min(
                  position.left,
                  windowSize.width - width - spacing.lg,
                ),
                maxHeight: windowSize.height - position.top - spacing.lg,
              },
            ]}>
            <ContentStyleContext value={styles.content}>
              {renderContent(closeMenu, applyParams)}
            </ContentStyleContext>
          </View>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  content: {paddingHorizontal: spacing.sm},
});
