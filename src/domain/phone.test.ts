import examples from '../../testdata/rule_examples.json';
import { formatPhone, isSameCaller, normalizePhone } from './phone';

test.each([
  ['13900001234', '139 0000 1234'],
  ['02787654321', '027 87654321'],
  ['07136221234,801', '0713 6221234-801'],
  ['12345', '12345'],
])('%s is shown as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each(examples.phones.flatMap(({ expected }) => expected ?? []))('%s is read back as it is shown', (expected) => {
  expect(normalizePhone(formatPhone(expected))).toBe(expected);
});

test.each([
  ['07136225566', '6225566', true],
  ['6225566', '07136225566', true],
  ['07136225566,801', '07136225566', true],
  ['07136225566', '07146225566', false],
  ['12345', '12345', false],
])('%s and %s can be one caller: %s', (first, second, expected) => {
  expect(isSameCaller(first, second)).toBe(expected);
});
