import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useUser } from '@/services/ServicesContext';
import type { Case } from '@/types/api';

import { type ChecklistStep, listChecklistSteps } from './checklist';

export function CollectChecklist({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const steps = listChecklistSteps(record, useUser(), useNow());
  const progress = t('caseDetail.checklist.progress', {
    done: steps.filter(({ isDone }) => isDone).length,
    total: steps.length,
  });
  return (
    <Section
      title={t('caseDetail.checklist.title')}
      accessory={
        <Text variant="caption" color="secondary">
          {progress}
        </Text>
      }
    >
      <ChecklistCard caseId={record.id} steps={steps} />
    </Section>
  );
}

interface ChecklistCardProps {
  caseId: string;
  steps: ChecklistStep[];
  onLeave?: () => void;
}

export function ChecklistCard({ caseId, steps, onLeave }: ChecklistCardProps): ReactNode {
  const navigation = useNavigation();

  function openStep({ target }: ChecklistStep): void {
    onLeave?.();
    navigation.dispatch(CommonActions.navigate(target.screen, { caseId, disinfectionId: target.disinfectionId }));
  }

  return (
    <RowCard>
      {steps.map((step) =>
        step.isDone ? (
          <Row
            key={step.icon}
            leading={<IconCircle isFilled name="check" tone="success" size={32} />}
            title={step.title}
            subtitle={step.detail}
            onPress={() => openStep(step)}
          />
        ) : (
          <Row
            key={step.icon}
            className="bg-warning-tint"
            leading={<IconCircle isOutlined name={step.icon} tone="warning" size={32} />}
            title={step.title}
            subtitle={step.detail}
            subtitleColor="warning"
            trailing={
              <Button
                isCompact
                variant="outline"
                {...step.action}
                accessibilityLabel={`${step.action.label}: ${step.title}`}
                onPress={() => openStep(step)}
              />
            }
          />
        ),
      )}
    </RowCard>
  );
}
