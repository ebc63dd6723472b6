import { create } from 'zustand';

export interface Toast {
  message: string;
  kind: 'success' | 'error';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a translated `message` for a few seconds, replacing the current one. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToast.setState({ toast: { message, kind } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
