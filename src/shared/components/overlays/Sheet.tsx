import type {ReactNode} from 'react';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {BottomSheet} from './BottomSheet';
import {ModalPanel, type OverlayProps} from './ModalPanel';
import {OverlayContent} from './OverlayContent';

/** Short content such as filters, a menu or a small form: a bottom sheet on a phone, a panel on desktop. */
export function Sheet({
  isOpen,
  children,
  ...overlayProps
}: OverlayProps): ReactNode {
  const isDesktop = useIsDesktop();
  if (!isOpen) {
    return null;
  }
  const content = <OverlayContent>{children}</OverlayContent>;
  return isDesktop ? (
    <ModalPanel isOpen fitsContent {...overlayProps}>
      {content}
    </ModalPanel>
  ) : (
    <BottomSheet {...overlayProps}>{content}</BottomSheet>
  );
}
