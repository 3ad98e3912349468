import { Platform } from 'react-native';
import { getKeyboardProps } from '../../../../src/screens/worksheet/editing/keyboardProps';

it.each([
  ['ios', 'count', 'numbers-and-punctuation'],
  ['ios', 'time', 'numbers-and-punctuation'],
  ['android', 'count', 'visible-password'],
  ['android', 'phone', 'phone-pad'],
  ['android', undefined, 'default'],
])('on %s, the format %s gets the %s keyboard', (platform, format, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(getKeyboardProps({ type: 'text', format }).keyboardType).toBe(expectedType);
});

it('gives the phone pad the default return key, for which iOS adds no toolbar', () => {
  expect(getKeyboardProps({ type: 'text', format: 'phone' }).returnKeyType).toBe('default');
});
