import { parseDecimal, parseInteger } from './numbers';

const range = { min: 1, max: 25 };

describe('parseDecimal', () => {
  test.each(['10,5', '10.5', ' 10.5 ', '１０.５', '１０，５'])('reads %j as 10.5', (text) => {
    expect(parseDecimal(text, range)).toBe(10.5);
  });

  test('accepts a trailing separator', () => {
    expect(parseDecimal('10,', range)).toBe(10);
  });

  test('rounds to one decimal', () => {
    expect(parseDecimal('10.56', range)).toBe(10.6);
  });

  test.each(['1,0,5', '1e1', '1e3', '-5', '0x10', '', '.', '1 0'])('rejects %j', (text) => {
    expect(parseDecimal(text, range)).toBeNull();
  });

  test.each(['0.9', '25.1'])('rejects %s as out of range', (text) => {
    expect(parseDecimal(text, range)).toBeNull();
  });
});

describe('parseInteger', () => {
  test.each(['12', '012', ' 12 ', '１２', '12.0'])('reads %j as 12', (text) => {
    expect(parseInteger(text, range)).toBe(12);
  });

  test.each(['12.5', '0', '26', ''])('rejects %j', (text) => {
    expect(parseInteger(text, range)).toBeNull();
  });
});
