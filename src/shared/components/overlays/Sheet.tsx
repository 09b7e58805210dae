import {useEffect, useState, type ReactNode} from 'react';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import type {BottomSheet} from './BottomSheet';
import {ModalPanel, type OverlayProps} from './ModalPanel';
import {OverlayContent} from './OverlayContent';

let loadedBottomSheet: typeof BottomSheet | undefined;

/** Loads BottomSheet in the background, because its animation libraries would delay the first screen. */
export function useBottomSheetPreload(): void {
  const isDesktop = useIsDesktop();
  useEffect(() => {
    if (!isDesktop) {
      import('./BottomSheet').then(
        module => (loadedBottomSheet = module.BottomSheet),
        // Each opening of a Sheet repeats a failed download.
        () => {},
      );
    }
  }, [isDesktop]);
}

function OpenSheet({
  children,
  ...overlayProps
}: Omit<OverlayProps, 'isOpen'>): ReactNode {
  const isDesktop = useIsDesktop();
  // Fixed while the sheet is open, so that a finished download does not remount its content.
  const [PhoneSheet] = useState(() => loadedBottomSheet);
  useBottomSheetPreload();
  const content = <OverlayContent>{children}</OverlayContent>;
  return PhoneSheet && !isDesktop ? (
    <PhoneSheet {...overlayProps}>{content}</PhoneSheet>
  ) : (
    <ModalPanel isOpen fitsContent {...overlayProps}>
      {content}
    </ModalPanel>
  );
}

/** Short content such as filters, a menu or a small form: a bottom sheet on a phone once its code has loaded, otherwise a panel. */
export function Sheet({isOpen, ...sheetProps}: OverlayProps): ReactNode {
  return isOpen && <OpenSheet {...sheetProps} />;
}
