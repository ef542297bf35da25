import type { ColorName } from '@/design-system/colors';
import type { LinkQuality } from '@/domain/signal';

export const LINK_TEXT_COLORS: Record<LinkQuality, ColorName> = {
  good: 'accent',
  fair: 'warning',
  poor: 'danger',
  wired: 'info',
  unknown: 'textSecondary',
  offline: 'textSecondary',
};

/** For lines, rings and meters. */
export const LINK_GRAPHIC_COLORS: Record<LinkQuality, ColorName> = {
  ...LINK_TEXT_COLORS,
  fair: 'warningGraphic',
};
