import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { Portal as PaperPortal } from 'react-native-paper';

import { DialogContext } from './DialogHost';
import { Frame, useFrame } from './screen/frame';
import { InFront, useIsInFront } from './screen/InFront';
import { Writable } from './writable';

/** Draws over the whole app. Unlike Paper's alone, it keeps the contexts of the screen that it comes from. */
export function Portal({ children }: { children: ReactNode }) {
  const frame = useFrame();
  const content = (
    <NavigationContext value={useContext(NavigationContext)}>
      <InFront value={useIsInFront()}>
        <Frame value={frame}>
          <Writable value={useContext(Writable)}>
            <DialogContext value={useContext(DialogContext)}>{children}</DialogContext>
          </Writable>
        </Frame>
      </InFront>
    </NavigationContext>
  );
  return <PaperPortal>{frame.withServer?.(content) ?? content}</PaperPortal>;
}
