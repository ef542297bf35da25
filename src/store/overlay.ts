import type { Runtime } from './runtime';

/** What is shown above the screens. */
export interface OverlayState {
  toast: { kind: 'success' | 'error'; message: string } | null;
  openSheetCount: number;
}

export function showSuccessToast({ overlay }: Runtime, message: string): void {
  overlay.setState({ toast: { kind: 'success', message } });
}

export function showErrorToast({ overlay, services }: Runtime, message: string): void {
  services.haptics.playRefusal();
  overlay.setState({ toast: { kind: 'error', message } });
}

export function dismissToast({ overlay }: Runtime): void {
  overlay.setState({ toast: null });
}
