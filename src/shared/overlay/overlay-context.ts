import { createContext, use } from 'react';

import type { IconName } from '@/shared/theme/icons';
import type { Tone } from '@/shared/theme/tones';

export interface DialogAction {
  label: string;
  tone?: Tone;
  onPress: () => void;
}

export interface DialogOptions {
  icon: IconName;
  tone?: 'accent' | 'danger';
  title: string;
  message?: string;
  actions?: DialogAction[];
  /** The label of the last button, which only closes the dialog. */
  dismissLabel: string;
}

export interface OverlayController {
  showToast(message: string): void;
  showDialog(options: DialogOptions): void;
  /** Counts a modal layer as open until the returned function is called. */
  registerModalLayer(layerId: string): () => void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

/** The id of the modal layer that was opened last. */
export const TopLayerIdContext = createContext<string | undefined>(undefined);

export function useOverlay(): OverlayController {
  const controller = use(OverlayContext);
  if (!controller) throw new Error('useOverlay requires an OverlayHost ancestor');
  return controller;
}
