import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { formatEarTag } from '@/domain/earTag';
import { formatEditedGroups, formatEditedValue } from '@/format/anomalyText';
import { i18n } from '@/i18n';
import type { Anomaly } from '@/types/api';

import { PhotoRow } from './photos';
import type { EvidenceProps } from './types';
import { ValuePanel } from './ValuePanel';

/** A value that is longer than this, such as a tag, needs the whole width. */
const MAX_SIDE_BY_SIDE_LENGTH = 11;

interface ValuePairProps {
  first: [label: string, value: string];
  second: [label: string, value: string];
  /** The second value is the same as the first, and not what became of it. */
  isEquation?: boolean;
}

function ValuePair({ first, second, isEquation = false }: ValuePairProps): ReactNode {
  const isStacked = Math.max(first[1].length, second[1].length) > MAX_SIDE_BY_SIDE_LENGTH;
  const arrow: IconName = isStacked ? 'arrow-down' : 'arrow-right';
  const panelClassName = isStacked ? undefined : 'flex-1';
  return (
    <View className={isStacked ? 'gap-1' : 'flex-row gap-1'}>
      <ValuePanel label={first[0]} className={panelClassName}>
        {first[1]}
      </ValuePanel>
      <View className="self-center">
        <Icon name={isEquation ? 'equal' : arrow} color="secondary" />
      </View>
      <ValuePanel isSuspect label={second[0]} className={panelClassName}>
        {second[1]}
      </ValuePanel>
    </View>
  );
}

function formatBeforeAndAfter(figures: Anomaly['figures']): string[] {
  const { editedField = 'earTags', previousValue, newValue } = figures;
  const absent = i18n.t('review.evidence.absent');
  switch (editedField) {
    case 'carcassPhoto':
    case 'sitePhoto':
    case 'siteDisinfection':
      return [i18n.t('review.evidence.present'), absent];
    case 'earTags':
      return [previousValue, newValue].map((tagNo) => (tagNo ? formatEarTag(tagNo) : absent));
    case 'groups':
      return formatEditedGroups(figures);
    default:
      return [previousValue, newValue].map((value) => formatEditedValue(editedField, value));
  }
}

export function EditedValues({ anomaly: { figures }, record }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const [before = '', after = ''] = formatBeforeAndAfter(figures);
  const voidedPhotos = record.photos.filter(
    ({ kind, voidReason }) => voidReason && `${kind}Photo` === figures.editedField,
  );
  return (
    <>
      <ValuePair
        first={[t('review.evidence.atCollection'), before]}
        second={[t('review.evidence.afterwards'), after]}
      />
      <PhotoRow photos={voidedPhotos} />
    </>
  );
}

export function ReportedSpecies({ anomaly: { figures } }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const { reportedSpecies = 'other', species = 'other' } = figures;
  return (
    <ValuePair
      first={[t('review.evidence.reported'), t(`terms.species.${reportedSpecies}`)]}
      second={[t('review.evidence.inspected'), t(`terms.species.${species}`)]}
    />
  );
}

export function KeeperAndStaff({ anomaly: { figures }, record }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const { staffName = '', staffRole = 'collector' } = figures;
  return (
    <ValuePair
      isEquation
      first={[t('review.evidence.keeper'), record.reporterName]}
      second={[t(`terms.role.${staffRole}`), staffName]}
    />
  );
}
