import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { Button, type ButtonProps } from '../Button';
import type { HeaderProps } from './Header';
import { Screen } from './Screen';
import { useIsLow } from './useIsLow';

// Both lie between the focused field and the keyboard.
const BUTTON_BAR_HEIGHT = 68;
const FIELD_NOTE_HEIGHT = 56;

export interface ActionScreenProps extends Omit<HeaderProps, 'actions'> {
  children: ReactNode;
  button: ButtonProps;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Content that scrolls, over one main button that stays above the keyboard. */
export function ActionScreen({ children, button, scrollRef, ...header }: ActionScreenProps) {
  const isLow = useIsLow();
  const bar = (
    <View style={isLow ? styles.inHeader : styles.footer}>
      <Button {...button} />
    </View>
  );

  return (
    // On its side, a phone has no room for a bar between the field and the keyboard.
    <Screen isForm {...header} {...(isLow ? { actions: bar } : { footer: bar })}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={isLow ? space.xl : BUTTON_BAR_HEIGHT + FIELD_NOTE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.readable, padding: space.lg, paddingTop: space.md, gap: space.lg },
  inHeader: { paddingRight: space.sm },
  footer: { ...layout.readable, paddingHorizontal: space.lg, paddingVertical: space.md },
});
