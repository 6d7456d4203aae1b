import type { Anomaly, Case } from '@/types/api';

export interface EvidenceProps {
  anomaly: Anomaly;
  record: Case;
}
