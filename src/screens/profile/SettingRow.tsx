import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

interface SettingRowProps {
  icon: IconName;
  title: string;
  /** The setting's value, as text or a badge. */
  value?: ReactNode;
  onPress: () => void;
}

export function SettingRow({ icon, title, value, onPress }: SettingRowProps): ReactNode {
  const trailing =
    typeof value === 'string' ? (
      <Text variant="label" color="secondary" className="max-w-[45%] text-right">
        {value}
      </Text>
    ) : (
      value
    );
  return <Row isFlush leading={<Icon name={icon} size={24} />} title={title} trailing={trailing} onPress={onPress} />;
}
