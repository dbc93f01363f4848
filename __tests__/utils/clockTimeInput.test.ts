import {
  formatClockTimeInput,
  isClockTime,
} from '../../src/utils/clockTimeInput';

it.each([
  ['132402', '13:24:02'],
  ['71503', '07:15:03'],
  ['132402312', '13:24:02.312'],
  ['13:24:02', '13:24:02'],
])('turns the keystrokes %s into %s', (keystrokes, expected) => {
  const text = [...keystrokes].reduce(
    (typedText, key) => formatClockTimeInput(typedText + key),
    '',
  );

  expect(text).toBe(expected);
});

it('keeps the seconds in place when a digit of the minutes is deleted', () => {
  expect(formatClockTimeInput('13:2:02')).toBe('13:2:02');
});

it.each(['13:24', '24:00:00', '13:60:00', '13:2:02'])('refuses %s', text => {
  expect(isClockTime(text)).toBe(false);
});
