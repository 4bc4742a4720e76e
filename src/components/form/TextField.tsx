import type { Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useText } from '../../locales/useText';
import { monoText, radius } from '../../styles/tokens';
import type { IconName } from '../Icon';
import { useToggle } from '../useToggle';
import { asTyped } from './asTyped';
import { FieldNote } from './FieldNote';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref' | 'right'> {
  label: string;
  hint?: string;
  error?: string;
  mono?: boolean;
  /** Masked, with a button to show it. */
  secret?: boolean;
  /** A button inside the field's right end. */
  button?: { icon: IconName; label: string; onPress: () => void };
  ref?: Ref<NativeTextInput>;
}

/** Autocorrect and capitals are off unless asked for: most of what is typed here is names and paths. */
export function TextField({ label, hint, error, mono, secret, button, ref, ...input }: TextFieldProps) {
  const t = useText();
  const revealed = useToggle();
  const eye: TextFieldProps['button'] = revealed.isOn
    ? { icon: 'eye-off-outline', label: t('common.hideText'), onPress: revealed.turnOff }
    : { icon: 'eye-outline', label: t('common.showText'), onPress: revealed.turnOn };
  const end = secret ? eye : button;

  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        error={error !== undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        secureTextEntry={secret && !revealed.isOn}
        keyboardType={secret ? 'ascii-capable' : undefined}
        outlineStyle={styles.outline}
        contentStyle={mono && styles.mono}
        right={
          end && (
            <TextInput.Icon
              icon={end.icon}
              accessibilityLabel={end.label}
              forceTextInputFocus={false}
              onPress={() => end.onPress()}
            />
          )
        }
        {...input}
        onChangeText={mono || secret ? asTyped(input) : input.onChangeText}
      />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  mono: { ...monoText, fontSize: 14 },
});
