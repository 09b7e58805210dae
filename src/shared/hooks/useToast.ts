import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export type ToastTone = 'success' | 'danger';

/** Shows a brief message above every screen. */
export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
