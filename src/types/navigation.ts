import type { StackScreenProps } from '@react-navigation/stack';

import type { CaseQuery, ReportQuery } from './api';
import type { DateRange, TimeRange } from './ranges';

interface CaseParams {
  caseId: string;
}

interface FarmParams {
  farmId: string;
}

export type TabParamList = {
  Cases: undefined;
  Arrivals: undefined;
  Map: undefined;
  Trace: undefined;
  Reports: undefined;
  Review: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Home: undefined;
  /** With farmId, the form starts with that farm's keeper, village and pin. */
  NewCase: { draftKey?: string; farmId?: string } | undefined;
  EditCase: CaseParams;
  Assign: CaseParams;
  CaseDetail: CaseParams;
  CaseCode: CaseParams;
  Deliver: CaseParams;
  Slip: CaseParams;
  PhotoViewer: CaseParams & { photoId: string };
  AddSpecies: CaseParams;
  Inspection: CaseParams;
  EarTags: CaseParams;
  Disinfection: CaseParams & { disinfectionId?: string };
  ScanCaseCode: undefined;
  Receipt: CaseParams;
  /** Without a range it shows today. */
  Playback: { vehicleId: string; range?: TimeRange };
  CaseTrace: CaseParams;
  ReportCases: { title: string; query: CaseQuery & DateRange };
  Anomalies: { query: ReportQuery };
  /** With isFromQueue, a decision leads to the next anomaly that waits, and otherwise back. */
  Anomaly: CaseParams & { anomalyId: string; isFromQueue?: boolean };
  Farm: FarmParams;
  FarmCases: FarmParams;
  EditFarm: FarmParams;
  FarmConflict: { itemId: string };
  ChangePassword: undefined;
  LostWork: undefined;
  LostCase: CaseParams;
  SyncQueue: undefined;
  Conflict: CaseParams;
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads the routes from this interface.
    interface RootParamList extends RootStackParamList {}
  }
}
