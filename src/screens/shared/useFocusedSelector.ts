import { useIsFocused } from '@react-navigation/native';

import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';

/** Keeps its last value while the screen is behind another, so that a save renders only the screen in front. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
