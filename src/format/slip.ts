import escapeHtml from 'escape-html';

import { findEvent, getLoad, listValidPhotos, listValidTags } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import { formatEarTag } from '@/domain/earTag';
import { formatPhone } from '@/domain/phone';
import { getLanguage, i18n } from '@/i18n';
import { colors } from '@/theme';
import type { Case, Photo } from '@/types/api';

import { formatAnimals, formatCaseNo, formatCause, formatVillageWithTownship } from './caseText';
import { formatCoordinates, formatWeight } from './numberText';
import { formatPattern } from './timeText';

/** What fits on the page. */
const MAX_PHOTO_COUNT = 4;
const MAX_TAG_COUNT = 60;
/** A longer value, such as a list of tags, is set in small type. */
const MAX_FULL_SIZE_LENGTH = 200;

export interface SlipSection {
  title: string;
  facts: { label: string; value: string }[];
}

/** A slip is kept for years, so its times carry the full date. */
function formatFullTime(instant: string | undefined): string | undefined {
  return instant && formatPattern(instant, 'yyyy-MM-dd HH:mm');
}

function buildSection(title: string, facts: [label: string, value: string | undefined][]): SlipSection {
  return { title, facts: facts.flatMap(([label, value]) => (value ? [{ label, value }] : [])) };
}

/** The slip's text, for the screen and for the page. */
export function listSlipSections(record: Case): SlipSection[] {
  const { t } = i18n;
  const { inspection, receipt } = record;
  const load = getLoad(record);
  const tags = listValidTags(record).map(({ tagNo }) => formatEarTag(tagNo));
  const tagList = [
    ...tags.slice(0, MAX_TAG_COUNT),
    ...(tags.length > MAX_TAG_COUNT ? [t('slip.moreTags', { count: tags.length - MAX_TAG_COUNT })] : []),
  ];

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
      [
        t('caseDetail.sections.earTags'),
        tagList.map((tag) => tag.replaceAll(' ', '\u00A0')).join(t('common.listSeparator')),
      ],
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

const STYLE = `
  @page { size: A4; margin: 14mm }
  body { margin: 0; color: ${colors.ink}; font: 10pt/1.35 -apple-system, Roboto, 'Noto Sans CJK SC', sans-serif; -webkit-print-color-adjust: exact }
  header { display: flex; justify-content: space-between; align-items: center; padding-bottom: 3mm; border-bottom: 1mm solid ${colors.brand} }
  header svg { width: 26mm; height: 26mm }
  h1 { margin: 0; font-size: 19pt }
  h2 { margin: 4mm 0 1mm; color: ${colors.brand}; font-size: 11.5pt }
  .number { font-size: 14pt; font-weight: 700 }
  .brand, th, figcaption, .blank { color: ${colors.secondary} }
  main { display: flex; flex-wrap: wrap; column-gap: 6mm }
  section { flex: 1 1 100% }
  /* Collection and disposal share a row. */
  section:nth-child(n + 3) { flex-basis: 40% }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 0.7mm 0; border-top: 0.2mm solid ${colors['input-border']}; text-align: left; vertical-align: top; overflow-wrap: anywhere }
  th { width: 32mm; font-weight: 400 }
  .small { font-size: 7.5pt }
  .photos { display: flex }
  figure { width: 23.5%; margin: 0 2% 0 0 }
  figure img, .blank { display: flex; align-items: center; justify-content: center; width: 100%; height: 27mm; object-fit: cover; border-radius: 2mm; background: ${colors.mist}; font-size: 8pt }
  figcaption { padding-top: 1mm; font-size: 7.5pt }
  .signature { width: 80mm; height: 22mm; border-bottom: 0.3mm solid ${colors.ink} }
  .signature img { max-width: 100%; height: 100%; object-fit: contain }`;

interface SlipPictures {
  caseCodeSvg: string;
  /** Data URIs by photo id. A photo without one keeps its caption. */
  images: Record<string, string | undefined>;
}

/** The one-page slip. Every text from a user passes through escapeHtml. */
export function buildSlipHtml(record: Case, { caseCodeSvg, images }: SlipPictures): string {
  const { t } = i18n;
  const caseNo = formatCaseNo(record);
  const signature = findSignature(record);
  const buildImage = (photo: Photo): string | undefined =>
    images[photo.id] && `<img alt="" src="${escapeHtml(images[photo.id])}">`;

  const tables = listSlipSections(record).map(({ title, facts }) => {
    const rows = facts.map(({ label, value }) => {
      const className = value.length > MAX_FULL_SIZE_LENGTH ? 'small' : '';
      return `<tr><th>${escapeHtml(label)}</th><td class="${className}">${escapeHtml(value)}</td></tr>`;
    });
    return `<section><h2>${escapeHtml(title)}</h2><table>${rows.join('')}</table></section>`;
  });
  const figures = listSlipPhotos(record).map((photo) => {
    const position = getPosition(photo);
    const caption = [
      `${t(`terms.photoKind.${photo.kind}`)} · ${formatFullTime(photo.takenAt)}`,
      position ? formatCoordinates(position) : '',
      caseNo,
    ];
    const image = buildImage(photo) ?? `<div class="blank">${t('slip.photoOnServer')}</div>`;
    return `<figure>${image}<figcaption>${caption.filter(Boolean).map(escapeHtml).join('<br>')}</figcaption></figure>`;
  });

  return `<!doctype html><html lang="${getLanguage()}"><head><meta charset="utf-8"><title>${escapeHtml(caseNo)}</title><style>${STYLE}</style></head><body>
    <header><div><div class="brand">ClearHerd 清牧</div><h1>${t('slip.pageTitle')}</h1><div class="number">${escapeHtml(caseNo)}</div></div>${caseCodeSvg}</header>
    <main>${tables.join('')}</main>
    ${figures.length > 0 ? `<h2>${t('photos.title')}</h2><div class="photos">${figures.join('')}</div>` : ''}
    <h2>${t('slip.signature')}</h2><div class="signature">${(signature && buildImage(signature)) ?? ''}</div>
    <figcaption>${signature ? t('slip.signedAt', { time: formatFullTime(signature.takenAt) }) : ''}</figcaption>
  </body></html>`;
}
