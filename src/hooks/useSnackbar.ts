import { create } from 'zustand';

/** `notice` is an object, so that showing the same text again restarts its timer. */
export const useSnackbar = create<{ notice: { text: string } | null }>(() => ({ notice: null }));

export function showSnackbar(text: string): void {
  useSnackbar.setState({ notice: { text } });
}

export function hideSnackbar(): void {
  useSnackbar.setState({ notice: null });
}
