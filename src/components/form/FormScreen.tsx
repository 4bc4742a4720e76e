import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { Button, type ButtonProps } from '../Button';
import type { HeaderProps } from '../screen/Header';
import { Screen } from '../screen/Screen';
import { useIsLow } from '../screen/useIsLow';

// Both lie between the focused field and the keyboard.
const BUTTON_BAR_HEIGHT = 68;
const FIELD_NOTE_HEIGHT = 56;

interface Props extends Omit<HeaderProps, 'actions'> {
  children: ReactNode;
  submit: ButtonProps;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Fields that scroll, over one main button that stays above the keyboard. */
export function FormScreen({ children, submit, scrollRef, ...header }: Props) {
  const isLow = useIsLow();
  const button = (
    <View style={isLow ? styles.inHeader : styles.footer}>
      <Button {...submit} />
    </View>
  );

  return (
    // On its side, a phone has no room for a bar between the field and the keyboard.
    <Screen isForm {...header} {...(isLow ? { actions: button } : { footer: button })}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={isLow ? space.xl : BUTTON_BAR_HEIGHT + FIELD_NOTE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { ...layout.readable, padding: space.lg, paddingTop: space.md, gap: space.lg },
  inHeader: { paddingRight: space.sm },
  footer: { ...layout.readable, paddingHorizontal: space.lg, paddingVertical: space.md },
});
