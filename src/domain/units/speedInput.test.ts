import { getPaceSec } from './pace';
import { formatSpeedInput, parseSpeedInput } from './speedInput';

test.each(['10,5', '10.5', ' 10.5 ', '１０.５'])('reads the speed "%s" as 10.5', (text) => {
  expect(parseSpeedInput({ text, unit: 'km' }, 'km')).toBe(10.5);
});

test.each(['1,0,5', '1e3', '-5', '', '25.1'])('reads the speed "%s" as invalid', (text) => {
  expect(parseSpeedInput({ text, unit: 'km' }, 'km')).toBeNaN();
});

test('does not rewrite "10," during typing', () => {
  expect(formatSpeedInput({ text: '10,', unit: 'km' }, 'km')).toBe('10,');
});

test('keeps 6.0 mph at a pace of 10:00 per mile', () => {
  expect(getPaceSec(parseSpeedInput({ text: '6.0', unit: 'mi' }, 'mi'), 'mi')).toBe(600);
});

test('shows a speed typed in km/h in miles without changing its value', () => {
  const input = { text: '12', unit: 'km' } as const;

  expect(formatSpeedInput(input, 'mi')).toBe('7.5');
  expect(parseSpeedInput(input, 'mi')).toBe(12);
});

test('reads 20, which is invalid in mph, as km/h after the unit changes', () => {
  const input = { text: '20', unit: 'mi' } as const;

  expect(formatSpeedInput(input, 'km')).toBe('20');
  expect(parseSpeedInput(input, 'km')).toBe(20);
});
