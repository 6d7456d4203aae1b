import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatEarTag } from '@/domain/earTag';
import { formatVillage } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import type { RefusedTag } from '@/types/api';

export function RefusedTagList({ refusedTags }: { refusedTags: RefusedTag[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  if (refusedTags.length === 0) return null;

  return (
    <Section title={t('trace.refusedTags', { count: refusedTags.length })}>
      <RowCard>
        {refusedTags.map(({ tagNo, loggedAt, caseId, caseNo, village }) => (
          <Row
            key={`${caseId}/${tagNo}`}
            className="pr-1"
            leading={<IconCircle name="tag-multiple-outline" tone="danger" />}
            title={formatEarTag(tagNo)}
            subtitle={joinDetails(formatVillage(village), formatTime(loggedAt, now))}
            onPress={() => navigation.dispatch(StackActions.push('CaseTrace', { caseId }))}
          >
            <Text variant="caption" color="secondary">
              {t('trace.refusedOnCase', { caseNo })}
            </Text>
          </Row>
        ))}
      </RowCard>
    </Section>
  );
}
