import { randomUUID } from 'node:crypto';

import type { Farm } from '@/types/api';

export function buildFarm(fields: Partial<Farm> = {}): Farm {
  return {
    id: randomUUID(),
    countyId: 'county',
    regionId: 'village',
    keeperName: 'Wang Jianguo',
    phones: [],
    kind: 'household',
    createdAt: '2026-03-01T01:00:00Z',
    version: 1,
    ...fields,
  };
}
