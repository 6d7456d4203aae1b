import examples from '../../testdata/rule_examples.json';
import { isWeightPlausible } from './plausibleWeight';

test.each(examples.weightsPerHead)(
  '$head $species at $weightKg kg is plausible: $expected',
  ({ expected, ...load }) => {
    expect(isWeightPlausible(load)).toBe(expected);
  },
);
