import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { space } from '../../styles/tokens';
import { Button, type ButtonProps } from '../Button';
import type { HeaderProps } from '../screen/Header';
import { Screen } from '../screen/Screen';
import { useIsLow } from '../screen/useIsLow';

// Both lie between the focused field and the keyboard.
const BUTTON_BAR_HEIGHT = 68;
const FIELD_NOTE_HEIGHT = 56;

interface Props extends HeaderProps {
  children: ReactNode;
  submit: ButtonProps;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Fields that scroll, over one main button that stays above the keyboard. */
export function FormScreen({ children, submit, scrollRef, ...header }: Props) {
  return (
    <Screen
      isForm
      {...header}
      footer={
        <View style={styles.footer}>
          <Button {...submit} />
        </View>
      }
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={BUTTON_BAR_HEIGHT + (useIsLow() ? 0 : FIELD_NOTE_HEIGHT)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
