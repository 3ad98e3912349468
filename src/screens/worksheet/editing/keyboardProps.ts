import { Platform, type TextInputProps } from 'react-native';
import type { Field } from '../../../domain/template';

export function getKeyboardProps(field: Field): TextInputProps {
  const isMultiline = field.type === 'multiline';
  return {
    keyboardType: getKeyboardType(field),
    autoCapitalize: field.format ? 'none' : 'sentences',
    // Autocorrection rewrites unit names and abbreviations, which fill most single-line fields.
    autoCorrect: isMultiline,
    autoComplete: 'off',
    multiline: isMultiline,
    returnKeyType: isMultiline ? 'default' : 'next',
    submitBehavior: isMultiline ? 'newline' : 'submit',
  };
}

/**
 * A number pad cannot type "unk", "~12" or "2:30 pm", so counts and times get a full keyboard that
 * opens with its digits showing. On Android that is the visible-password layout.
 */
function getKeyboardType({ format }: Field): TextInputProps['keyboardType'] {
  if (!format) {
    return 'default';
  }
  if (format === 'phone') {
    return 'phone-pad';
  }
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';
}
