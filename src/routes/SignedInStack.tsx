import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { ScreenBannerContext } from '@/components/Screen';
import { canCreateCase, canReadFarms, canReadReports } from '@/domain/caseAccess';
import { AssignScreen } from '@/screens/cases/AssignScreen';
import { CaseCodeScreen } from '@/screens/cases/CaseCodeScreen';
import { DeliverScreen } from '@/screens/cases/DeliverScreen';
import { CaseDetailScreen } from '@/screens/cases/detail/CaseDetailScreen';
import { EditCaseScreen } from '@/screens/cases/form/EditCaseScreen';
import { NewCaseScreen } from '@/screens/cases/form/NewCaseScreen';
import { DisinfectionScreen } from '@/screens/disinfection/DisinfectionScreen';
import { EarTagsScreen } from '@/screens/ear-tags/EarTagsScreen';
import { EditFarmScreen } from '@/screens/farms/EditFarmScreen';
import { FarmCasesScreen } from '@/screens/farms/FarmCasesScreen';
import { FarmConflictScreen } from '@/screens/farms/FarmConflictScreen';
import { FarmScreen } from '@/screens/farms/FarmScreen';
import { InspectionScreen } from '@/screens/inspection/InspectionScreen';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';
import { ReceiptScreen } from '@/screens/plant/ReceiptScreen';
import { ScanCaseCodeScreen } from '@/screens/plant/ScanCaseCodeScreen';
import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen';
import { AnomaliesScreen } from '@/screens/reports/AnomaliesScreen';
import { ReportCasesScreen } from '@/screens/reports/ReportCasesScreen';
import { LostCaseScreen } from '@/screens/restore/LostCaseScreen';
import { LostWorkBanner } from '@/screens/restore/LostWorkBanner';
import { LostWorkScreen } from '@/screens/restore/LostWorkScreen';
import { AnomalyScreen } from '@/screens/review/AnomalyScreen';
import { SyncBanner } from '@/screens/shared/SyncBanner';
import { SlipScreen } from '@/screens/slip/SlipScreen';
import { ConflictScreen } from '@/screens/sync/ConflictScreen';
import { SyncQueueScreen } from '@/screens/sync/SyncQueueScreen';
import { CaseTraceScreen } from '@/screens/trace/CaseTraceScreen';
import { PlaybackScreen } from '@/screens/vehicles/PlaybackScreen';
import { AddSpeciesScreen } from '@/screens/visit/AddSpeciesScreen';
import { useUser } from '@/services/ServicesContext';
import type { RootStackParamList } from '@/types/navigation';

import { HomeTabs } from './HomeTabs';

const Stack = createStackNavigator<RootStackParamList>();
const banner = (
  <>
    <SyncBanner />
    <LostWorkBanner />
  </>
);

/** A role has only the routes that it can use. */
export function SignedInStack(): ReactNode {
  const user = useUser();
  return (
    <ScreenBannerContext value={banner}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
        <Stack.Screen name="CaseCode" component={CaseCodeScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
        <Stack.Screen name="Conflict" component={ConflictScreen} />
        <Stack.Screen name="LostWork" component={LostWorkScreen} />
        <Stack.Screen name="LostCase" component={LostCaseScreen} />
        <Stack.Screen name="Slip" component={SlipScreen} />
        <Stack.Screen name="CaseTrace" component={CaseTraceScreen} />
        {user.role !== 'plant' && <Stack.Screen name="Playback" component={PlaybackScreen} />}
        {canReadFarms(user) && (
          <>
            <Stack.Screen name="Farm" component={FarmScreen} />
            <Stack.Screen name="FarmCases" component={FarmCasesScreen} />
          </>
        )}
        {user.role === 'dispatcher' && (
          <>
            <Stack.Screen name="EditFarm" component={EditFarmScreen} />
            <Stack.Screen name="FarmConflict" component={FarmConflictScreen} />
          </>
        )}
        {canReadReports(user) && (
          <>
            <Stack.Screen name="ReportCases" component={ReportCasesScreen} />
            <Stack.Screen name="Anomalies" component={AnomaliesScreen} />
          </>
        )}
        {user.role === 'supervisor' && <Stack.Screen name="Anomaly" component={AnomalyScreen} />}
        {canCreateCase(user) && (
          <>
            <Stack.Screen name="NewCase" component={NewCaseScreen} />
            <Stack.Screen name="EditCase" component={EditCaseScreen} />
            <Stack.Screen name="Assign" component={AssignScreen} />
          </>
        )}
        {user.role === 'collector' && (
          <>
            <Stack.Screen name="Inspection" component={InspectionScreen} />
            <Stack.Screen name="AddSpecies" component={AddSpeciesScreen} />
            <Stack.Screen name="EarTags" component={EarTagsScreen} />
            <Stack.Screen name="Deliver" component={DeliverScreen} />
          </>
        )}
        {user.role === 'plant' && (
          <>
            <Stack.Screen name="ScanCaseCode" component={ScanCaseCodeScreen} />
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
          </>
        )}
        {(user.role === 'collector' || user.role === 'plant') && (
          <Stack.Screen name="Disinfection" component={DisinfectionScreen} />
        )}
      </Stack.Navigator>
    </ScreenBannerContext>
  );
}
