import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listValidTagNos } from '@/domain/caseFacts';
import { farmsStored } from '@/store/farms';
import type { Case } from '@/types/api';

import { mountApp, openRoute } from '../../../dev/testing/native/mountApp';
import { type Scenario, startScenario } from '../../../dev/testing/scenario';
import {
  buildEarTag,
  buildEvidence,
  buildInspection,
  buildInspectionEdit,
  buildTransition,
} from '../../../dev/testing/writes';

const TAG_FIELD = 'Tag will not scan? Type its number';

let scenario: Scenario;
let record: Case;

beforeEach(async () => {
  // The services update the store by themselves, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  scenario = await startScenario();
  record = await scenario.seedCase('on_site');
});

afterEach(() => scenario.stop());

async function openScanner(): Promise<void> {
  await mountApp(scenario.phone);
  await openRoute('EarTags', { caseId: record.id });
}

async function typeTag(text: string): Promise<void> {
  const field = await screen.findByLabelText(TAG_FIELD);
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing', { nativeEvent: { text } });
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function seedHolder(tagNo: string): Promise<Case> {
  const { id } = await scenario.seedCase('on_site');
  const holder = scenario.writeAs('collector', id, buildEarTag(id, tagNo));
  await scenario.phone.userServices.caseSync.syncChanges();
  return holder;
}

function waitForServerTags(expected: string[]): Promise<void> {
  return waitFor(() => expect(listValidTagNos(scenario.getServerCase(record.id))).toEqual(expected));
}

test.each([
  ['14218268280219', 'That has 14 digits. A tag has 15.'],
  ['421182-20270110-003', 'That is a case code, not an ear tag.'],
])('%s is refused beside the field', async (text, expected) => {
  await openScanner();

  await typeTag(text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

describe('a farm’s own number', () => {
  test('is added after one confirmation', async () => {
    await openScanner();
    await typeTag('5504');

    await pressButton('Add tag');

    await waitForServerTags(['5504']);
  });

  test('goes back to the field if it is not confirmed', async () => {
    await openScanner();
    await typeTag('5504');

    await pressButton('Cancel');

    expect(await screen.findByDisplayValue('5504')).toBeOnTheScreen();
    expect(scenario.phone.findCase(record.id)?.earTags).toEqual([]);
  });

  test('needs no confirmation after another of its pattern', async () => {
    await scenario.phone.addWrites(record.id, buildEarTag(record.id, '5504'));
    await openScanner();

    await typeTag('5517');

    await waitForServerTags(['5504', '5517']);
  });

  test('that another case has leads to a spare tag', async () => {
    const { caseNo } = await seedHolder('5504');
    await openScanner();
    await typeTag('5504');

    await pressButton('Add tag');

    const expected = `Already on case ${caseNo}. If the number is right, use a spare tag for this animal.`;
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

test('a spare tag needs no confirmation', async () => {
  await openScanner();
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Spare tag' }));
  await screen.findByText('For an animal that had no tag.');

  await typeTag('B0001');

  await waitForServerTags(['B0001']);
});

test('the phone refuses a cached case’s number with a digit added', async () => {
  const { caseNo } = await seedHolder('WX20270001');
  await openScanner();
  await typeTag('WX202700015');

  await pressButton('Add tag');

  expect(await screen.findByText(new RegExp(`^One digit more or less than a tag on case ${caseNo}`))).toBeOnTheScreen();
});

test('a queued tag that the server refuses is fixed from the Sync queue, and its Collect follows', async () => {
  const expected = '142182682802190';
  await scenario.phone.addWrites(
    record.id,
    ...buildEvidence(record.id, '14218268280219'),
    buildTransition(3, 'collected'),
  );
  await mountApp(scenario.phone);
  await openRoute('SyncQueue');
  await screen.findByText('That has 14 digits. A tag has 15.');

  await pressButton('Fix');
  await typeTag(expected);

  await waitFor(() =>
    expect(scenario.getServerCase(record.id)).toMatchObject({ status: 'collected', earTags: [{ tagNo: expected }] }),
  );
});

test('a case that is corrected to Pig after Collect leads to the scanner', async () => {
  const inspection = buildInspection(record.id, { species: 'sheep' });
  const otherEvidence = buildEvidence(record.id).filter(
    ({ type }) => type !== 'createInspection' && type !== 'createEarTag',
  );
  const correction = buildInspectionEdit(inspection.body.id, { version: 1, species: 'pig' });
  for (const write of [inspection, ...otherEvidence, buildTransition(3, 'collected'), correction]) {
    scenario.writeAs('collector', record.id, write);
  }
  await mountApp(scenario.phone);
  await openRoute('CaseDetail', { caseId: record.id });

  await pressButton('Scan ear tags');

  expect(await screen.findByLabelText(TAG_FIELD)).toBeOnTheScreen();
});

test('a typed range is offered as a run', async () => {
  await openScanner();

  await typeTag('B0001-B0040');

  expect(await screen.findByRole('button', { name: 'Add 40 tags' })).toBeOnTheScreen();
});

test('a run with more tags than animals is not stored', async () => {
  await openScanner();
  await typeTag('B0001-B0040');

  await pressButton('Add 40 tags');

  expect(await screen.findByText(/That is 40 new tags/)).toBeOnTheScreen();
  expect(scenario.getServerCase(record.id).earTags).toEqual([]);
});

test('a tag on an insured farm is stored with its animal’s weight', async () => {
  const farm = {
    id: randomUUID(),
    keeperName: 'Wang',
    phones: [],
    kind: 'household' as const,
    insurer: 'PICC',
    version: 1,
  };
  const { countyId, regionId, createdAt } = record;
  await openScanner();
  await scenario.phone.userServices.caseCache.storeCases([
    { ...record, farmId: farm.id, writeCount: record.writeCount + 1 },
  ]);
  scenario.phone.services.store.dispatch(farmsStored([{ ...farm, countyId, regionId, createdAt }]));
  await typeTag('142118200012345');

  fireEvent.changeText(await screen.findByLabelText('Weight of this animal'), '92.5');
  await pressButton('Add tag');

  await waitFor(() => expect(scenario.getServerCase(record.id).earTags).toMatchObject([{ weightKg: 92.5 }]));
});
