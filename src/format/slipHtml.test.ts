import { checkSignature, getFiguresToSign } from '@/domain/signature';
import type { Case } from '@/types/api';

import { buildCase, CASE_ID } from '../../dev/testing/records';
import { buildCaseEdit, buildEarTag, buildInspection, buildInspectionEdit, buildPhoto } from '../../dev/testing/writes';
import { buildSlipHtml } from './slipHtml';

const SIGNATURE_URI = 'data:image/jpeg;base64,SIGNATURE';

const inspection = buildInspection(CASE_ID, { head: 3 });
const inspectedCase = buildCase({ reporterName: '<b>Wang</b>' }, inspection, buildEarTag(CASE_ID));
const signature = buildPhoto(CASE_ID, 'signature');
const signedCase = buildCase(inspectedCase, {
  ...signature,
  body: { ...signature.body, signedFigures: getFiguresToSign(inspectedCase) },
});
const editedCase = buildCase(signedCase, buildInspectionEdit(inspection.body.id, { version: 0, head: 5 }));

function buildHtml(record: Case): string {
  const images = { caseCodeSvg: '', dataUrisByPhotoId: { [signature.body.id]: SIGNATURE_URI } };
  return buildSlipHtml(
    record,
    checkSignature(record, () => record),
    images,
  );
}

test('a signature is printed under the figures that it was for', () => {
  expect(buildHtml(signedCase)).toContain(SIGNATURE_URI);
});

test('the finder signs for an ownerless case', () => {
  expect(buildHtml({ ...inspectedCase, origin: 'ownerless' })).toContain('Finder’s signature');
});

test('a signature is not printed under other figures', () => {
  expect(buildHtml(editedCase)).not.toContain(SIGNATURE_URI);
});

test('after a change the slip says what was signed', () => {
  expect(buildHtml(editedCase)).toMatch(/Pig × 5.*Figures changed since signing.*Pig × 3/s);
});

test('the name that was signed for stays text', () => {
  const actual = buildHtml(buildCase(signedCase, buildCaseEdit(1, { reporterName: 'Hu' })));

  expect(actual).toContain('&lt;b&gt;Wang&lt;/b&gt;');
});

test('every one of 2,000 tags is printed', () => {
  const earTags = Array.from({ length: 2000 }, (_, index) => ({
    ...inspectedCase.earTags[0]!,
    tagNo: String(142118200000000 + index),
  }));

  const actual = new Set(buildHtml({ ...inspectedCase, earTags }).match(/1 421182 \d{8}/g));

  expect(actual.size).toBe(2000);
});

test.each([
  ['verified', 'Verified'],
  ['review', 'Needs review'],
  ['rejected', 'Rejected'],
] as const)('a disposed case that is %s says so', (verification, expected) => {
  expect(buildHtml({ ...inspectedCase, verification })).toContain(`>${expected}</td>`);
});
