import escapeHtml from 'escape-html';

import { splitIntoBatches } from '@/domain/batches';
import { getPosition } from '@/domain/distance';
import { formatEarTag } from '@/domain/earTag';
import { isSignatureShown, type Signature } from '@/domain/signature';
import { getLanguage, i18n } from '@/i18n';
import { colors } from '@/theme';
import type { Case, Photo } from '@/types/api';

import { formatCaseNo } from './caseText';
import { formatCoordinates } from './numberText';
import {
  formatFullTime,
  formatSignatureCaption,
  formatSignatureTitle,
  formatTagCount,
  getSignatureWarning,
  listAppendedTagNos,
  listSlipPhotos,
  listSlipSections,
  type SlipFact,
  type SlipSection,
} from './slipContent';

/** A longer value, such as a list of tags, is set in small type. */
const MAX_FULL_SIZE_LENGTH = 200;
const TAGS_PER_ROW = 5;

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
  .signature img { display: block; max-width: 100%; height: 21mm; object-fit: contain }
  .signature .blank { height: 100%; background: none }
  .verification { margin: 0 6mm 0 auto; padding: 1.5mm 4mm; border: 0.5mm solid; border-radius: 2mm; font-size: 13pt; font-weight: 700 }
  .signing { break-inside: avoid }
  .warning { padding: 2mm 3mm; border: 0.3mm solid ${colors.warning}; border-radius: 2mm; font-size: 9pt }
  .warning + .signature { height: 16mm }
  .warning b { color: ${colors.warning} }
  /* The head of this table repeats on each page, so that every sheet names its case. */
  .tags { break-before: page; table-layout: fixed; font-size: 8pt }
  .tags th { width: auto; border: 0 }
  .tags td { padding: 0.5mm 0; font-variant-numeric: tabular-nums }
  .tags tr { break-inside: avoid }
  .tags small { display: inline-block; min-width: 7mm; padding-right: 1mm; color: ${colors.secondary}; font-size: 6pt; text-align: right }`;

interface SlipImages {
  caseCodeSvg: string;
  /** A photo without a data URI keeps its caption. */
  dataUrisByPhotoId: Record<string, string | undefined>;
}

function buildImageHtml(dataUri: string | undefined): string | undefined {
  return dataUri && `<img alt="" src="${escapeHtml(dataUri)}">`;
}

function buildFactsHtml(facts: SlipFact[]): string {
  const rows = facts.map(({ label, value }) => {
    const className = value.length > MAX_FULL_SIZE_LENGTH ? 'small' : '';
    return `<tr><th>${escapeHtml(label)}</th><td class="${className}">${escapeHtml(value)}</td></tr>`;
  });
  return `<table>${rows.join('')}</table>`;
}

function buildSectionHtml({ title, facts }: SlipSection): string {
  return `<section><h2>${escapeHtml(title)}</h2>${buildFactsHtml(facts)}</section>`;
}

function buildFigureHtml(photo: Photo, dataUri: string | undefined, caseNo: string): string {
  const position = getPosition(photo);
  const captionLines = [
    `${i18n.t(`terms.photoKind.${photo.kind}`)} · ${formatFullTime(photo.takenAt)}`,
    ...(position ? [formatCoordinates(position)] : []),
    caseNo,
  ];
  const image = buildImageHtml(dataUri) ?? `<div class="blank">${i18n.t('slip.photoOnServer')}</div>`;
  return `<figure>${image}<figcaption>${captionLines.map(escapeHtml).join('<br>')}</figcaption></figure>`;
}

/** Without a signature for the present figures, the line is left empty to sign on. */
function buildSignatureHtml(signature: Signature | undefined, dataUri: string | undefined): string {
  if (signature && isSignatureShown(signature)) {
    const image = buildImageHtml(dataUri) ?? `<div class="blank">${i18n.t('slip.signatureOnServer')}</div>`;
    return `<div class="signature">${image}</div><figcaption>${escapeHtml(formatSignatureCaption(signature))}</figcaption>`;
  }
  const warning = getSignatureWarning(signature);
  const warningHtml =
    warning &&
    `<div class="warning"><b>${warning.title}</b><br>${escapeHtml(warning.message)}${buildFactsHtml(warning.signedFacts)}</div>`;
  return `${warningHtml ?? ''}<div class="signature"></div>`;
}

function buildTagListHtml(tagNos: string[], caseNo: string): string {
  if (tagNos.length === 0) return '';
  const cells = tagNos.map((tagNo, index) => `<td><small>${index + 1}</small>${escapeHtml(formatEarTag(tagNo))}</td>`);
  const rows = splitIntoBatches(cells, TAGS_PER_ROW).map((rowCells) => `<tr>${rowCells.join('')}</tr>`);
  const heading = `<h2>${escapeHtml(caseNo)} · ${formatTagCount(tagNos.length)}</h2>`;
  return `<table class="tags"><thead><tr><th colspan="${TAGS_PER_ROW}">${heading}</th></tr></thead>${rows.join('')}</table>`;
}

/** The slip on one page, and a long list of tags on further ones. Every text from a user passes through escapeHtml. */
export function buildSlipHtml(
  record: Case,
  signature: Signature | undefined,
  { caseCodeSvg, dataUrisByPhotoId }: SlipImages,
): string {
  const { t } = i18n;
  const caseNo = formatCaseNo(record);
  const verification =
    record.verification && `<div class="verification">${t(`verification.${record.verification}`)}</div>`;
  const sections = listSlipSections(record, signature).map(buildSectionHtml);
  const figures = listSlipPhotos(record).map((photo) => buildFigureHtml(photo, dataUrisByPhotoId[photo.id], caseNo));

  return `<!doctype html><html lang="${getLanguage()}"><head><meta charset="utf-8"><title>${escapeHtml(caseNo)}</title><style>${STYLE}</style></head><body>
    <header><div><div class="brand">ClearHerd 清牧</div><h1>${t('slip.pageTitle')}</h1><div class="number">${escapeHtml(caseNo)}</div></div>${verification ?? ''}${caseCodeSvg}</header>
    <main>${sections.join('')}</main>
    ${figures.length > 0 ? `<h2>${t('photos.title')}</h2><div class="photos">${figures.join('')}</div>` : ''}
    <div class="signing"><h2>${formatSignatureTitle(record)}</h2>${buildSignatureHtml(signature, signature && dataUrisByPhotoId[signature.photo.id])}</div>
    ${buildTagListHtml(listAppendedTagNos(record, signature), caseNo)}
  </body></html>`;
}
