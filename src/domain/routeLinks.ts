import gcoord from 'gcoord';

import type { Position } from '@/types/position';

export type MapApp = 'amap' | 'baidu' | 'system';

export const MAP_APPS: MapApp[] = ['amap', 'baidu', 'system'];

/** Returns the link that opens driving directions. Map apps in China expect GCJ-02, some 600 m from WGS-84. */
export function buildRouteLink(app: MapApp, isIos: boolean, destination: Position, name: string): string {
  const [lng, lat] = gcoord
    .transform([destination.lng, destination.lat], gcoord.WGS84, gcoord.GCJ02)
    .map((degrees) => degrees.toFixed(6));
  switch (app) {
    case 'amap': {
      const base = isIos ? 'iosamap://path' : 'amapuri://route/plan/';
      return `${base}?sourceApplication=ClearHerd&dlat=${lat}&dlon=${lng}&dname=${encodeURIComponent(name)}&dev=0&t=0`;
    }
    case 'baidu':
      return `baidumap://map/direction?destination=${lat},${lng}&mode=driving&coord_type=gcj02&src=cn.clearherd.app`;
    case 'system':
      return isIos ? `https://maps.apple.com/?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`;
  }
}
