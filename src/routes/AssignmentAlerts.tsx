import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useDevice } from '@/device/DeviceContext';
import { formatCaseSummary } from '@/format/caseText';
import { usePermission } from '@/screens/shared/usePermission';
import { useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferences';

/** Shows a collector's new assignments as toasts, opens pressed notifications, and asks once to notify. */
export function AssignmentAlerts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = useDevice();
  const { assignments, preferences } = useUserServices();
  const { hasSeenNotificationPrompt } = useAppSelector(selectPreferences);
  const { status, ensurePermission, permissionModal } = usePermission('notifications');

  useEffect(() => {
    const openCase = (caseId: string): void => navigation.dispatch(StackActions.push('CaseDetail', { caseId }));
    const removePressListener = notifications.addPressListener(openCase);
    const removeAssignmentListener = assignments.addListener((record) =>
      showToast({
        icon: 'bell-ring',
        title: t('caseList.newAssignment'),
        message: formatCaseSummary(record),
        action: { label: t('common.open'), onPress: () => openCase(record.id) },
      }),
    );
    return () => {
      removePressListener();
      removeAssignmentListener();
    };
  }, [assignments, navigation, notifications, t]);

  useEffect(() => {
    if (status !== 'askable' || hasSeenNotificationPrompt) return;
    preferences.update({ hasSeenNotificationPrompt: true });
    void ensurePermission();
  }, [ensurePermission, hasSeenNotificationPrompt, preferences, status]);

  return permissionModal;
}
