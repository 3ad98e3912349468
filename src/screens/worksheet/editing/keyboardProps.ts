import { Platform, type TextInputProps } from 'react-native';
import type { Field } from '../../../domain/formModel/template';

export function getKeyboardProps(field: Field): TextInputProps {
  const isMultiline = field.type === 'multiline';
  return {
    keyboardType: getKeyboardType(field),
    autoCapitalize: field.format ? 'none' : 'sentences',
    // Autocorrection rewrites unit names and abbreviations, which fill most single-line fields.
    autoCorrect: isMultiline,
    autoComplete: 'off',
    multiline: isMultiline,
    // Any other type makes iOS add its own toolbar, with a second Next, to the phone pad.
    returnKeyType: isMultiline || field.format === 'phone' ? 'default' : 'next',
    submitBehavior: isMultiline ? 'newline' : 'submit',
  };
}

function getKeyboardType({ format }: Field): TextInputProps['keyboardType'] {
  if (!format) {
    return 'default';
  }
  return format === 'phone' ? 'phone-pad' : getDigitsKeyboardType();
}

/**
 * A number pad cannot type "unk", "~12" or "2:30 pm", so this is a full keyboard that opens with its
 * digits showing. On Android that is the visible-password layout.
 */
export function getDigitsKeyboardType(): TextInputProps['keyboardType'] {
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';
}
