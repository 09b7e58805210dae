import {createContext} from 'react';
import type {IconName} from '../components/ui/Icon';
import {useRequiredContext} from './useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

/** Shows a dialog and resolves true when the user confirms. */
export type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
