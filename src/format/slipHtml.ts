import escapeHtml from 'escape-html';

import { getPosition } from '@/domain/distance';
import { getLanguage, i18n } from '@/i18n';
import { colors } from '@/theme';
import type { Case, Photo } from '@/types/api';

import { formatCaseNo } from './caseText';
import { formatCoordinates } from './numberText';
import { findSignature, formatFullTime, listSlipPhotos, listSlipSections, type SlipSection } from './slipContent';

/** A longer value, such as a list of tags, is set in small type. */
const MAX_FULL_SIZE_LENGTH = 200;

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

interface SlipImages {
  caseCodeSvg: string;
  /** A photo without a data URI keeps its caption. */
  dataUrisByPhotoId: Record<string, string | undefined>;
}

function buildImageHtml(dataUri: string | undefined): string | undefined {
  return dataUri && `<img alt="" src="${escapeHtml(dataUri)}">`;
}

function buildSectionHtml({ title, facts }: SlipSection): string {
  const rows = facts.map(({ label, value }) => {
    const className = value.length > MAX_FULL_SIZE_LENGTH ? 'small' : '';
    return `<tr><th>${escapeHtml(label)}</th><td class="${className}">${escapeHtml(value)}</td></tr>`;
  });
  return `<section><h2>${escapeHtml(title)}</h2><table>${rows.join('')}</table></section>`;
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

/** The one-page slip. Every text from a user passes through escapeHtml. */
export function buildSlipHtml(record: Case, { caseCodeSvg, dataUrisByPhotoId }: SlipImages): string {
  const { t } = i18n;
  const caseNo = formatCaseNo(record);
  const signature = findSignature(record);
  const signatureImage = signature && buildImageHtml(dataUrisByPhotoId[signature.id]);
  const sections = listSlipSections(record).map(buildSectionHtml);
  const figures = listSlipPhotos(record).map((photo) => buildFigureHtml(photo, dataUrisByPhotoId[photo.id], caseNo));

  return `<!doctype html><html lang="${getLanguage()}"><head><meta charset="utf-8"><title>${escapeHtml(caseNo)}</title><style>${STYLE}</style></head><body>
    <header><div><div class="brand">ClearHerd 清牧</div><h1>${t('slip.pageTitle')}</h1><div class="number">${escapeHtml(caseNo)}</div></div>${caseCodeSvg}</header>
    <main>${sections.join('')}</main>
    ${figures.length > 0 ? `<h2>${t('photos.title')}</h2><div class="photos">${figures.join('')}</div>` : ''}
    <h2>${t('slip.signature')}</h2><div class="signature">${signatureImage ?? ''}</div>
    <figcaption>${signature ? t('slip.signedAt', { time: formatFullTime(signature.takenAt) }) : ''}</figcaption>
  </body></html>`;
}
