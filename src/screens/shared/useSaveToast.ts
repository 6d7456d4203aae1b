import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServices } from '@/services/ServicesContext';
import type { AppStore, RootState } from '@/store';
import { selectIsOffline } from '@/store/connection';
import { selectItem, selectSchedule } from '@/store/outbox';
import { selectUser } from '@/store/session';

/** How long a confirmation waits for the server's answer before it says that the write is only on the phone. */
const OUTCOME_TIMEOUT_MS = 2_000;

type SaveOutcome = 'sent' | 'unsent' | 'refused';

function selectOutcome(state: RootState, itemIds: string[]): SaveOutcome | undefined {
  const items = itemIds.flatMap((itemId) => selectItem(state, itemId) ?? []);
  // The end of a session also empties the store.
  if (items.length === 0) return selectUser(state) ? 'sent' : 'unsent';
  if (items.some((item) => item.state !== 'pending')) return 'refused';
  const isWaiting = selectIsOffline(state) || itemIds.some((itemId) => selectSchedule(state).heldItemIds.has(itemId));
  return isWaiting ? 'unsent' : undefined;
}

function waitForOutcome(store: AppStore, itemIds: string[]): Promise<SaveOutcome> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => settleOutcome('unsent'), OUTCOME_TIMEOUT_MS);
    const unsubscribe = store.subscribe(() => settleOutcome(selectOutcome(store.getState(), itemIds)));
    function settleOutcome(outcome: SaveOutcome | undefined): void {
      if (!outcome) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(outcome);
    }
    settleOutcome(selectOutcome(store.getState(), itemIds));
  });
}

/** Returns the function that confirms a save. It shows sentTitle only once the server has accepted the items. */
export function useSaveToast(): (itemIds: string[], sentTitle: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useServices();

  function showOutcome(outcome: SaveOutcome, sentTitle: string): void {
    if (outcome === 'sent') return showToast({ title: sentTitle });
    if (outcome === 'unsent') return showToast({ icon: 'cellphone-check', title: t('sync.savedOnPhone') });
    const action = { label: t('sync.review'), onPress: () => navigation.navigate('SyncQueue') };
    showToast({ icon: 'alert-outline', title: t('sync.notAccepted'), action });
  }

  return (itemIds, sentTitle) => void waitForOutcome(store, itemIds).then((outcome) => showOutcome(outcome, sentTitle));
}
