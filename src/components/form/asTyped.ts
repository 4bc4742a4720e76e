import { Platform, type TextInputProps } from 'react-native';

import { straightenKeystroke } from '../../utils/straighten';

/** An `onChangeText` for code, names and secrets. React Native cannot switch iOS's Smart Punctuation off. */
export const asTyped =
  ({ value = '', onChangeText }: Pick<TextInputProps, 'value' | 'onChangeText'>) =>
  (text: string) =>
    onChangeText?.(Platform.OS === 'ios' ? straightenKeystroke(value, text) : text);
