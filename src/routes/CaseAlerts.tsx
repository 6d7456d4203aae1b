import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { dismissAlerts, showToast } from '@/components/Toast';
import { useDevice } from '@/device/DeviceContext';
import { usePermission } from '@/screens/shared/usePermission';
import { useUser, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferences';
import type { Case } from '@/types/api';

/** Shows assignments, changes and suspected epidemics as toasts, opens pressed notifications, and asks once to notify. */
export function CaseAlerts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const { notifications } = useDevice();
  const { assignments, caseChangeAlerts, epidemicAlerts, preferences } = useUserServices();
  const { hasSeenNotificationPrompt } = useAppSelector(selectPreferences);
  const { status, ensurePermission, permissionModal } = usePermission('notifications');

  useEffect(() => {
    const openCase = (caseId: string): void => navigation.dispatch(StackActions.push('CaseDetail', { caseId }));
    const buildListener =
      (icon: IconName, { endsOnOpen = false } = {}) =>
      (record: Case, title: string, message: string) =>
        showToast({
          icon,
          title,
          message,
          subjectId: endsOnOpen ? record.id : undefined,
          action: { label: t('common.open'), onPress: () => openCase(record.id) },
        });
    const removeListeners = [
      notifications.addPressListener(openCase),
      assignments.addListener(buildListener('bell-ring', { endsOnOpen: true })),
      caseChangeAlerts.addListener(buildListener('bell-alert-outline')),
      epidemicAlerts.addListener(buildListener('biohazard')),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [assignments, caseChangeAlerts, epidemicAlerts, navigation, notifications, t]);

  // The alerts name this user's cases, so they end with the session.
  useEffect(() => dismissAlerts, []);

  useEffect(() => {
    if (role === 'plant' || status !== 'askable' || hasSeenNotificationPrompt) return;
    preferences.update({ hasSeenNotificationPrompt: true });
    void ensurePermission();
  }, [ensurePermission, hasSeenNotificationPrompt, preferences, role, status]);

  return permissionModal;
}
