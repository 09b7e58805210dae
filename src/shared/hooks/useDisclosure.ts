import {useCallback, useState} from 'react';

export interface Disclosure {
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
}

/** The open state of a sheet or panel. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    onOpen: useCallback(() => setIsOpen(true), []),
    onClose: useCallback(() => setIsOpen(false), []),
  };
}
