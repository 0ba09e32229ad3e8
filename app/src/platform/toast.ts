import { create } from 'zustand';

export interface Toast {
  text: string;
  action?: { label: string; run: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (text: string, action?: Toast['action']): void =>
  useToast.setState({ toast: { text, action } });
