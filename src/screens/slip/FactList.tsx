import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { SlipFact } from '@/format/slipContent';

export function FactList({ facts }: { facts: SlipFact[] }): ReactNode {
  return (
    <Card className="gap-2 p-3">
      {facts.map(({ label, value }) => (
        <View accessible key={label} className="flex-row gap-3">
          <Text variant="label" color="secondary" className="max-w-[45%]">
            {label}
          </Text>
          <Text variant="labelStrong" className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
