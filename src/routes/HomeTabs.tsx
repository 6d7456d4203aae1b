import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { TabBar } from '@/components/TabBar';
import { CaseListScreen } from '@/screens/cases/list/CaseListScreen';
import { ArrivalsScreen } from '@/screens/plant/ArrivalsScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { ReviewScreen } from '@/screens/review/ReviewScreen';
import { useReviewQueue } from '@/screens/review/useReviewQueue';
import { TraceScreen } from '@/screens/trace/TraceScreen';
import { VehicleMapScreen } from '@/screens/vehicles/VehicleMapScreen';
import { useUser } from '@/services/ServicesContext';
import { selectUnreadCount } from '@/store/assignments';
import { useAppSelector } from '@/store/hooks';
import type { Role } from '@/types/api';
import type { TabParamList } from '@/types/navigation';

import { CaseAlerts } from './CaseAlerts';

type TabName = keyof TabParamList;

const Tab = createBottomTabNavigator<TabParamList>();

const tabs: Record<TabName, { component: ComponentType; icon: IconName; activeIcon: IconName }> = {
  Cases: { component: CaseListScreen, icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
  Arrivals: { component: ArrivalsScreen, icon: 'truck-delivery-outline', activeIcon: 'truck-delivery' },
  Map: { component: VehicleMapScreen, icon: 'map-outline', activeIcon: 'map' },
  Trace: { component: TraceScreen, icon: 'timeline-text-outline', activeIcon: 'timeline-text' },
  Reports: { component: ReportsScreen, icon: 'chart-box-outline', activeIcon: 'chart-box' },
  Review: { component: ReviewScreen, icon: 'shield-search', activeIcon: 'shield-search' },
  Profile: { component: ProfileScreen, icon: 'account-outline', activeIcon: 'account' },
};

/** The first tab is the role's home. */
const tabNamesByRole: Record<Role, TabName[]> = {
  collector: ['Cases', 'Map', 'Trace', 'Profile'],
  dispatcher: ['Cases', 'Map', 'Trace', 'Reports', 'Profile'],
  plant: ['Arrivals', 'Trace', 'Profile'],
  supervisor: ['Reports', 'Review', 'Map', 'Trace', 'Profile'],
};

const MAX_BADGE_COUNT = 99;

function formatBadge(count = 0): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function HomeTabs(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const unreadCount = useAppSelector(selectUnreadCount);
  const badgeCounts: Partial<Record<TabName, number>> = { Cases: unreadCount, Review: useReviewQueue().totalCount };

  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {tabNamesByRole[role].map((name) => (
          <Tab.Screen
            key={name}
            name={name}
            component={tabs[name].component}
            options={{
              title: t(`common.tabs.${name}`),
              tabBarBadge: formatBadge(badgeCounts[name]),
              tabBarIcon: ({ focused, color, size }) => (
                <MaterialCommunityIcons
                  aria-hidden
                  name={tabs[name][focused ? 'activeIcon' : 'icon']}
                  color={color}
                  size={size}
                />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
      <CaseAlerts />
    </>
  );
}
