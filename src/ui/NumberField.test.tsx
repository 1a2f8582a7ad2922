import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { createI18n } from '@/i18n/createI18n';
import { TranslationProvider } from '@/i18n/TranslationProvider';

import { NumberField } from './NumberField';

function renderSpeedInput() {
  render(
    <TranslationProvider i18n={createI18n('en')}>
      <NumberField title="Speed" value="10.5" onChange={jest.fn()} />
    </TranslationProvider>,
  );
  return screen.getByLabelText('Speed');
}

test('asks the platform to select its text on focus', () => {
  expect(renderSpeedInput()).toHaveProp('selectTextOnFocus', true);
});

test('shows typed text before its value follows', () => {
  const input = renderSpeedInput();

  fireEvent.changeText(input, '12');

  expect(input).toHaveDisplayValue('12');
});

if (Platform.OS === 'ios') {
  test('selects its text when a tap focuses it without a call to focus()', () => {
    fireEvent(renderSpeedInput(), 'focus');

    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 4);
  });
}

if (Platform.OS === 'android') {
  test('turns selection off while focused, so that resizing does not select typed text', () => {
    const input = renderSpeedInput();

    fireEvent(input, 'focus');

    expect(input).toHaveProp('selectTextOnFocus', false);
  });
}
