import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { speciesIcons } from '@/components/caseIcons';
import { Dialog } from '@/components/Dialog';
import { IconCircle } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { StatusBadge } from '@/components/StatusBadge';
import { canAddSpecies, listMissingSiteEvidence } from '@/domain/visit';
import { formatCaseNo } from '@/format/caseText';
import { formatList } from '@/format/listText';
import { useUser } from '@/services/ServicesContext';
import type { Case } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';

import { useVisitCases } from './useVisitCases';

/** The cases of the other species at this site, and the way to one more. */
export function VisitSection({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const user = useUser();
  const visitCases = useVisitCases(record);
  const [isExplaining, setIsExplaining] = useState(false);
  const missing = listMissingSiteEvidence(record).map((requirement) => t(`terms.requirement.${requirement}`));

  return (
    <>
      {visitCases.length > 0 && (
        <Section title={t('visit.title')}>
          <RowCard>
            {visitCases.map((link) => (
              <Row
                key={link.id}
                leading={<IconCircle name={speciesIcons[link.species]} tone="brand" />}
                title={t(`terms.species.${link.species}`)}
                subtitle={formatCaseNo(link)}
                trailing={<StatusBadge status={link.status} />}
                onPress={() => navigation.push('CaseDetail', { caseId: link.id })}
              />
            ))}
          </RowCard>
        </Section>
      )}
      {canAddSpecies(user, record) && (
        <Button
          isCompact
          variant="tint"
          icon="plus"
          label={t('visit.addSpecies')}
          onPress={() =>
            missing.length > 0 ? setIsExplaining(true) : navigation.push('AddSpecies', { caseId: record.id })
          }
        />
      )}
      {isExplaining && (
        <Dialog
          icon="lock-outline"
          tone="warning"
          title={t('visit.blocked')}
          message={t('visit.blockedDetail', { missing: formatList(missing) })}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
