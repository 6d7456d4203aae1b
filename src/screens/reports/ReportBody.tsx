import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/Card';
import { Hint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TotalsCard } from '@/components/TotalsCard';
import { formatRegion } from '@/format/caseText';
import { formatNumber } from '@/format/numberText';
import { formatDateRange, formatDuration, formatTime } from '@/format/timeText';
import type { DatedReport } from '@/services/reports';
import type { Region } from '@/types/api';

import { type OpenCases, SpeciesCard, StatusCard } from './BreakdownCards';
import { BASES, type Basis, formatTonnes, getQuantities } from './figures';
import { OpenAnomalies } from './OpenAnomalies';
import { TrendChart } from './TrendChart';
import { UnitTable } from './UnitTable';
import { VerificationSection } from './VerificationSection';

const KILOGRAMS_PER_TONNE = 1000;

interface ReportBodyProps {
  datedReport: DatedReport;
  basis: Basis;
  onBasisChange: (basis: Basis) => void;
  onDrillDown: (region: Region) => void;
}

export function ReportBody({ datedReport, basis, onBasisChange, onDrillDown }: ReportBodyProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { report, query, isCached, fetchedAt } = datedReport;
  const { caseCount, head, weightKg } = getQuantities(report.totals, basis);
  const weight =
    weightKg < KILOGRAMS_PER_TONNE
      ? { value: formatNumber(weightKg), unit: t('terms.kg') }
      : { value: formatTonnes(weightKg), unit: t('reports.tonnes') };

  const openCases: OpenCases = (title, filter) =>
    navigation.navigate('ReportCases', { title, query: { ...query, ...filter } });
  const openAllCases = (): void => openCases(formatRegion(report.scope), {});

  return (
    <>
      {isCached && (
        <Hint icon="history" color="warning" text={t('reports.cachedAt', { time: formatTime(fetchedAt, now) })} />
      )}
      {report.epidemicCaseCount > 0 && (
        <Row
          className="rounded-2xl bg-danger-tint"
          leading={<IconCircle isFilled name="biohazard" tone="danger" />}
          title={t('epidemic.reportCount', { count: report.epidemicCaseCount })}
          titleColor="danger"
          onPress={() => openCases(t('epidemic.title'), { isEpidemicSuspected: true })}
        />
      )}
      <View className="overflow-hidden rounded-2xl bg-slate">
        <Pressable role="button" onPress={openAllCases} className="active:opacity-70">
          <TotalsCard
            totals={[
              { icon: 'clipboard-text-outline', label: t('reports.cases'), value: formatNumber(caseCount) },
              { icon: 'paw', label: t('reports.animals'), value: formatNumber(head), unit: t('terms.mixedHeadUnit') },
              { icon: 'weight', label: t('reports.weight'), ...weight },
            ]}
          />
        </Pressable>
        <View role="radiogroup" aria-label={t('reports.basis')} className="flex-row border-t border-slate-divider">
          {BASES.map((choice) => (
            <Pressable
              key={choice}
              role="radio"
              aria-checked={choice === basis}
              onPress={() => onBasisChange(choice)}
              className="min-h-touch flex-1 items-center justify-center active:opacity-70"
            >
              <View className={`rounded-full px-3 py-1 ${choice === basis ? 'bg-highlight' : 'bg-slate'}`}>
                <Text variant="captionStrong" color={choice === basis ? 'action' : 'secondary-on-slate'}>
                  {t(`reports.bases.${choice}`)}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
      </View>
      {report.trend.length > 1 && (
        <TrendChart
          report={report}
          onOpenPeriod={({ from, to }) => openCases(formatDateRange({ from, to }, now), { from, to })}
        />
      )}
      <StatusCard report={report} onOpenCases={openCases} />
      <SpeciesCard report={report} basis={basis} onOpenCases={openCases} />
      {report.averageCollectionMinutes !== undefined && (
        <Card>
          <Row
            leading={<IconCircle name="timer-outline" tone="brand" />}
            title={formatDuration(report.averageCollectionMinutes * 60_000)}
            subtitle={t('reports.averageCollection')}
          />
        </Card>
      )}
      <UnitTable
        report={report}
        basis={basis}
        // A village has no units of its own, so its row opens its cases.
        onOpenRegion={(region) =>
          region.level === 'village' ? openCases(formatRegion(region), { scope: region.id }) : onDrillDown(region)
        }
        onOpenTotal={openAllCases}
      />
      <VerificationSection report={report} onOpenCases={openCases} />
      <OpenAnomalies datedReport={datedReport} />
    </>
  );
}
