import { findArrival, findEvent, getLoad, getSourceCall, listValidPhotos, listValidTagNos } from '@/domain/caseFacts';
import { getCollectionPlate } from '@/domain/caseHistory';
import { formatEarTag } from '@/domain/earTag';
import { formatPhone } from '@/domain/phone';
import type { Signature } from '@/domain/signature';
import { i18n } from '@/i18n';
import type { Case, Photo, SignedFigures } from '@/types/api';

import { formatAnimals, formatCause, formatOrigin, formatReporter, formatVillageWithTownship } from './caseText';
import { joinDetails } from './listText';
import { formatNumber, formatWeight } from './numberText';
import { formatGroups, formatInspectionSizes } from './sizeText';
import { formatPattern } from './timeText';

/** What fits on the page. */
const MAX_PHOTO_COUNT = 4;
const MAX_INLINE_TAG_COUNT = 70;
const MAX_INLINE_TAG_COUNT_WITH_GROUPS = 40;
const MAX_INLINE_TAG_COUNT_WITH_WARNING = 10;

const NO_BREAK_SPACE = '\u00A0';

export interface SlipFact {
  label: string;
  value: string;
}

export interface SlipSection {
  title: string;
  facts: SlipFact[];
}

/** Why the slip has no signature although the keeper signed. */
export interface SignatureWarning {
  title: string;
  message: string;
  signedFacts: SlipFact[];
}

/** A slip is kept for years, so its times carry the full date. */
export function formatFullTime(instant: string | undefined): string | undefined {
  return instant && formatPattern(instant, 'yyyy-MM-dd HH:mm');
}

export function formatSignatureTitle({ origin }: Case): string {
  return i18n.t(origin === 'ownerless' ? 'slip.finderSignature' : 'slip.signature');
}

export function formatTagList(tagNos: readonly string[]): string {
  return tagNos
    .map((tagNo) => formatEarTag(tagNo).replaceAll(' ', NO_BREAK_SPACE))
    .join(i18n.t('common.listSeparator'));
}

export function formatTagCount(count: number): string {
  return i18n.t('slip.tagCount', { count, number: formatNumber(count) });
}

/** Several size classes take a row of their own. */
function isMixed({ inspection }: Case): boolean {
  return (inspection?.groups?.length ?? 0) > 1;
}

/** Returns the tags that follow the slip as a list of their own. There are none if they fit among its facts. */
export function listAppendedTagNos(record: Case, signature: Signature | undefined): string[] {
  const tagNos = listValidTagNos(record);
  const maxCountWithoutWarning = isMixed(record) ? MAX_INLINE_TAG_COUNT_WITH_GROUPS : MAX_INLINE_TAG_COUNT;
  const maxCount = getSignatureWarning(signature) ? MAX_INLINE_TAG_COUNT_WITH_WARNING : maxCountWithoutWarning;
  return tagNos.length > maxCount ? tagNos : [];
}

function formatTagFact(record: Case, signature: Signature | undefined): string {
  const appendedCount = listAppendedTagNos(record, signature).length;
  return appendedCount > 0
    ? i18n.t('slip.tagsAppended', { tags: formatTagCount(appendedCount) })
    : formatTagList(listValidTagNos(record));
}

function listFacts(facts: [label: string, value: string | undefined][]): SlipFact[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function buildSection(title: string, facts: Parameters<typeof listFacts>[0]): SlipSection {
  return { title, facts: listFacts(facts) };
}

/** The slip's text, for the screen and for the page. */
export function listSlipSections(record: Case, signature: Signature | undefined): SlipSection[] {
  const { t } = i18n;
  const { inspection, receipt } = record;
  const load = getLoad(record);
  const sizes = formatInspectionSizes(inspection);

  return [
    buildSection(t('slip.farm'), [
      [t('terms.field.origin'), formatOrigin(record)],
      [
        t(record.origin === 'ownerless' ? 'terms.finder' : 'slip.keeper'),
        `${formatReporter(record)} · ${formatPhone(record.reporterPhone)}`,
      ],
      [t('terms.field.regionId'), formatVillageWithTownship(record)],
      [t('terms.field.sourceCallAt'), formatFullTime(getSourceCall(record).sourceCallAt)],
    ]),
    buildSection(t('slip.animals'), [
      [t('terms.field.species'), joinDetails(formatAnimals(load), !isMixed(record) && sizes)],
      [t('terms.field.weightKg'), formatWeight(load.weightKg)],
      [t('terms.field.groups'), isMixed(record) ? sizes : undefined],
      [t('terms.field.cause'), inspection && formatCause(inspection.cause)],
      [t('caseDetail.sections.earTags'), formatTagFact(record, signature)],
    ]),
    buildSection(t('trace.step.collection'), [
      [t('terms.field.collectorId'), record.collectorName],
      [t('terms.field.vehicleId'), getCollectionPlate(record)],
      [t('slip.arrivedAt'), formatFullTime(findArrival(record, record.collectorId)?.at)],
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
      [t('slip.verification'), record.verification && t(`verification.${record.verification}`)],
    ]),
  ].filter(({ facts }) => facts.length > 0);
}

/** "Pig × 3 · 285 kg · 3 ear tags" */
export function formatSignedLoad(figures: SignedFigures): string {
  const { weightKg, tagCount } = figures;
  return joinDetails(formatAnimals(figures), formatWeight(weightKg), tagCount > 0 && formatTagCount(tagCount));
}

function listSignedFacts(signed: SignedFigures, current: SignedFigures): SlipFact[] {
  const { t } = i18n;
  const { tagNos, tagCount, tagChecksum } = signed;
  // A count that is still right would hide that a tag was exchanged.
  const hasOtherNumbers = tagCount === current.tagCount && tagChecksum !== current.tagChecksum;
  const tagSummary = joinDetails(formatTagCount(tagCount), hasOtherNumbers && t('slip.otherTagNos'));
  return listFacts([
    [t('slip.keeper'), joinDetails(signed.keeperName, formatPhone(signed.keeperPhone))],
    [t('slip.animals'), joinDetails(formatAnimals(signed), formatWeight(signed.weightKg))],
    [t('terms.field.groups'), formatGroups(signed.groups)],
    [t('caseDetail.sections.earTags'), tagNos?.length ? formatTagList(tagNos) : tagSummary],
  ]);
}

export function getSignatureWarning(signature: Signature | undefined): SignatureWarning | undefined {
  if (signature?.state !== 'changed' && signature?.state !== 'doubtful') return undefined;
  return {
    title: i18n.t(`slip.${signature.state}.title`),
    message: i18n.t(`slip.${signature.state}.message`, { time: formatFullTime(signature.photo.takenAt) }),
    signedFacts: signature.state === 'changed' ? listSignedFacts(signature.signed, signature.current) : [],
  };
}

/** The line under a signature that the slip shows. */
export function formatSignatureCaption({ state, photo }: Signature): string {
  const signedAt = i18n.t('slip.signedAt', { time: formatFullTime(photo.takenAt) });
  return joinDetails(signedAt, state === 'unrecorded' && i18n.t('slip.unrecorded'));
}

/** The first photo of each kind, then the others, as far as they fit. */
export function listSlipPhotos(record: Case): Photo[] {
  const photos = listValidPhotos(record).filter(({ kind }) => kind !== 'signature');
  const firstOfKinds = photos.filter((photo) => photos.find(({ kind }) => kind === photo.kind) === photo);
  return [...new Set([...firstOfKinds, ...photos])].slice(0, MAX_PHOTO_COUNT);
}
