import {
  buildPhoneSchema,
  headSchema,
  measurementSchema,
  pinSchema,
  reasonSchema,
  shortTextSchema,
  speciesSchema,
} from './fieldSchemas';

const schemas = {
  phone: buildPhoneSchema(['622 1234']),
  weight: measurementSchema,
  head: headSchema,
  name: shortTextSchema,
  reason: reasonSchema,
  species: speciesSchema,
  pin: pinSchema,
};

test.each([
  ['phone', '+86 138-0000-0000', '13800000000'],
  ['phone', '0713 6221234', '07136221234'],
  ['phone', '6221234', '6221234'],
  ['phone', '12345', '12345'],
  ['weight', '４２０', 420],
  ['weight', '420.5 ', 420.5],
  ['weight', '420。5', 420.5],
  ['head', '３', 3],
  ['name', ' =1+1 ', '=1+1'],
  ['name', '</script><b>', '</script><b>'],
] as const)('the %s %j is accepted as %j', (field, input, expected) => {
  expect(schemas[field].parse(input)).toBe(expected);
});

test.each([
  ['weight', '0', 'notPositive'],
  ['weight', '-5', 'notPositive'],
  ['weight', '1,5', 'commaInNumber'],
  ['weight', '1，5', 'commaInNumber'],
  ['weight', '', 'required'],
  ['weight', '1e3', 'notANumber'],
  ['weight', '1.234', 'tooManyDecimals'],
  ['weight', '0.05', 'numberTooSmall'],
  ['weight', '100001', 'numberTooLarge'],
  ['head', '2.5', 'notWholeNumber'],
  ['phone', ' ', 'required'],
  ['phone', '1380000000', 'invalidPhone'],
  ['phone', '6225566', 'areaCodeRequired'],
  ['phone', '6221234-8', 'areaCodeRequired'],
  ['name', 'x'.repeat(61), 'textTooLong'],
  ['reason', ' ', 'reasonRequired'],
  ['species', '', 'choiceRequired'],
  ['pin', null, 'pinRequired'],
] as const)('the %s %j is refused with %s', (field, input, expected) => {
  const actual = schemas[field].safeParse(input).error?.issues[0]?.message;

  expect(actual).toBe(expected);
});
