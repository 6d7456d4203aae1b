import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/screens/shared/usePermission';
import { useUserServices } from '@/services/ServicesContext';
import type { Position } from '@/types/position';

interface MyPosition {
  findMyPosition: () => Promise<void>;
  failureText?: string;
  permissionModal: ReactNode;
}

export function useMyPosition(onFound: (position: Position) => void): MyPosition {
  const { t } = useTranslation();
  const { position } = useUserServices();
  const { ensurePermission, permissionModal } = usePermission('location');
  const [hasFailed, setHasFailed] = useState(false);

  async function findMyPosition(): Promise<void> {
    setHasFailed(false);
    if (!(await ensurePermission())) return;
    const fix = await position.getCurrentFix();
    if (fix) onFound({ lat: fix.lat, lng: fix.lng });
    else setHasFailed(true);
  }

  return { findMyPosition, failureText: hasFailed ? t('map.noPosition') : undefined, permissionModal };
}
