import type { Tone } from '@/theme';
import type { CaseStatus, Species, Verification } from '@/types/api';

import type { IconName } from './Icon';

export const speciesIcons: Record<Species, IconName> = {
  pig: 'pig',
  cattle: 'cow',
  sheep: 'sheep',
  poultry: 'turkey',
  other: 'paw',
};

export const statusStyles: Record<CaseStatus, { icon: IconName; tone: Tone }> = {
  new: { icon: 'phone-incoming', tone: 'brand' },
  assigned: { icon: 'account-arrow-right', tone: 'info' },
  on_site: { icon: 'map-marker', tone: 'warning' },
  collected: { icon: 'truck', tone: 'neutral' },
  delivered: { icon: 'factory', tone: 'info' },
  disposed: { icon: 'check-circle', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'danger' },
};

export const verificationStyles: Record<Verification, { icon: IconName; tone: Tone }> = {
  verified: { icon: 'check-decagram', tone: 'success' },
  pending: { icon: 'timer-sand', tone: 'info' },
  review: { icon: 'alert', tone: 'warning' },
  rejected: { icon: 'close-octagon', tone: 'danger' },
};
