import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

/** The lines of listOtherTimes, under the record that they are about. */
export function TimeNotes({ notes }: { notes: string[] }): ReactNode {
  return notes.map((note) => (
    <View key={note} className="w-full flex-row gap-1">
      <View className="pt-px">
        <Icon name="clock-alert-outline" size={14} color="secondary" />
      </View>
      <Text variant="caption" color="secondary" className="shrink">
        {note}
      </Text>
    </View>
  ));
}
