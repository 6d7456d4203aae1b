import type { StackScreenProps } from '@react-navigation/stack';

interface CaseParams {
  caseId: string;
}

export type TabParamList = {
  Cases: undefined;
  Arrivals: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Home: undefined;
  NewCase: undefined;
  EditCase: CaseParams;
  Assign: CaseParams;
  CaseDetail: CaseParams;
  CaseCode: CaseParams;
  Deliver: CaseParams;
  PhotoViewer: CaseParams & { photoId: string };
  Inspection: CaseParams;
  EarTags: CaseParams;
  Disinfection: CaseParams & { disinfectionId?: string };
  ScanCaseCode: undefined;
  Receipt: CaseParams;
  ChangePassword: undefined;
  SyncQueue: undefined;
  Conflict: { itemId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads the routes from this interface.
    interface RootParamList extends RootStackParamList {}
  }
}
