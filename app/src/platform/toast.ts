import { create } from 'zustand';

export interface Toast {
  text: string;
  actions: { label: string; run: () => void }[];
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (text: string, ...actions: (Toast['actions'][number] | undefined)[]): void =>
  useToast.setState({ toast: { text, actions: actions.filter((action) => action !== undefined) } });
