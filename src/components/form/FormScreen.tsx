import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { space } from '../../styles/tokens';
import { Button, type ButtonProps } from '../Button';
import type { HeaderProps } from '../screen/Header';
import { Screen } from '../screen/Screen';

/** The button's bar and the focused field's note, which both lie between that field and the keyboard. */
const CLEARANCE = 124;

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
        bottomOffset={CLEARANCE}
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
