import {useCallback, useState} from 'react';

export interface Toggle {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

export function useToggle(): Toggle {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open: useCallback(() => setIsOpen(true), []),
    close: useCallback(() => setIsOpen(false), []),
  };
}
