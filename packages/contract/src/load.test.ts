import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatLoad, parseLoad } from './load';

test.each([
  ['102,5', 102.5],
  [' 102.5 ', 102.5],
  ['100 KG', 100],
  ['100kgs', 100],
  ['100 lbs', 45.359237],
  ['.5', 0.5],
  ['', null],
])('parses %j as %s kg', (text, loadKg) => {
  expect(parseLoad(text, 'kg')).toEqual({ success: true, loadKg });
});

test.each([
  ['heavy', /as a number/],
  ['-20', /as a number/],
  ['1,005', /two ways/],
  ['5000', /at most 1000 kg/],
])('rejects %j with its cause', (text, message) => {
  expect(parseLoad(text, 'kg').message).toMatch(message);
});

test('a load in pounds round-trips through kilograms', () => {
  const property = fc.property(fc.integer({ min: 0, max: 8000 }), (quarterPoundCount) => {
    const pounds = quarterPoundCount / 4;
    expect(formatLoad(parseLoad(String(pounds), 'lb').loadKg, 'lb')).toBe(`${pounds} lb`);
  });
  fc.assert(property, { seed: 1 });
});
