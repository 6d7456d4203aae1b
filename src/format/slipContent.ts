import { findEvent, getLoad, listValidPhotos, listValidTags } from '@/domain/caseFacts';
import { formatEarTag } from '@/domain/earTag';
import { formatPhone } from '@/domain/phone';
import { i18n } from '@/i18n';
import type { Case, Photo } from '@/types/api';

import { formatAnimals, formatCause, formatVillageWithTownship } from './caseText';
import { formatWeight } from './numberText';
import { formatPattern } from './timeText';

/** What fits on the page. */
const MAX_PHOTO_COUNT = 4;
const MAX_TAG_COUNT = 60;

const NO_BREAK_SPACE = '\u00A0';

export interface SlipSection {
  title: string;
  facts: { label: string; value: string }[];
}

/** A slip is kept for years, so its times carry the full date. */
export function formatFullTime(instant: string | undefined): string | undefined {
  return instant && formatPattern(instant, 'yyyy-MM-dd HH:mm');
}

function formatTagList(record: Case): string {
  const tags = listValidTags(record).map(({ tagNo }) => formatEarTag(tagNo));
  const entries = tags.slice(0, MAX_TAG_COUNT);
  if (tags.length > MAX_TAG_COUNT) entries.push(i18n.t('slip.moreTags', { count: tags.length - MAX_TAG_COUNT }));
  return entries.map((entry) => entry.replaceAll(' ', NO_BREAK_SPACE)).join(i18n.t('common.listSeparator'));
}

function buildSection(title: string, facts: [label: string, value: string | undefined][]): SlipSection {
  return { title, facts: facts.flatMap(([label, value]) => (value ? [{ label, value }] : [])) };
}

/** The slip's text, for the screen and for the page. */
export function listSlipSections(record: Case): SlipSection[] {
  const { t } = i18n;
  const { inspection, receipt } = record;
  const load = getLoad(record);

  return [
    buildSection(t('slip.farm'), [
      [t('slip.keeper'), `${record.reporterName} · ${formatPhone(record.reporterPhone)}`],
      [t('terms.field.regionId'), formatVillageWithTownship(record)],
      [t('terms.field.sourceCallAt'), formatFullTime((inspection ?? record).sourceCallAt)],
    ]),
    buildSection(t('slip.animals'), [
      [t('terms.field.species'), formatAnimals(load)],
      [t('terms.field.weightKg'), formatWeight(load.weightKg)],
      [t('terms.field.cause'), inspection && formatCause(inspection.cause)],
      [t('caseDetail.sections.earTags'), formatTagList(record)],
    ]),
    buildSection(t('trace.step.collection'), [
      [t('terms.field.collectorId'), record.collectorName],
      [t('terms.field.vehicleId'), record.vehiclePlate],
      [t('slip.arrivedAt'), formatFullTime(findEvent(record, 'on_site')?.at)],
      [t('slip.collectedAt'), formatFullTime(findEvent(record, 'collected')?.at)],
    ]),
    buildSection(t('trace.step.disposal'), [
      [t('terms.field.plantId'), receipt && record.plantName],
      [
        t('receipt.received'),
        receipt &&
          `${formatAnimals({ species: load.species, head: receipt.receivedHead })} · ${formatWeight(receipt.receivedWeightKg)}`,
      ],
      [t('terms.field.disposalMethod'), receipt && t(`terms.disposalMethod.${receipt.disposalMethod}`)],
      [t('terms.field.disposedAt'), formatFullTime(receipt?.disposedAt)],
    ]),
  ].filter(({ facts }) => facts.length > 0);
}

export function findSignature(record: Case): Photo | undefined {
  return listValidPhotos(record).findLast(({ kind }) => kind === 'signature');
}

/** The first photo of each kind, then the others, as far as they fit. */
export function listSlipPhotos(record: Case): Photo[] {
  const photos = listValidPhotos(record).filter(({ kind }) => kind !== 'signature');
  const firstOfKinds = photos.filter((photo) => photos.find(({ kind }) => kind === photo.kind) === photo);
  return [...new Set([...firstOfKinds, ...photos])].slice(0, MAX_PHOTO_COUNT);
}
