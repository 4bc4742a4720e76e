import { useCallback, useRef, useState } from 'react';
import type { z } from 'zod';

import type { PageHandle, PageHostProps } from '../../device/services';
import { PAGE_READY } from '../../pages/shared/bridge';
import { useServices } from './useRuntime';

interface PageParts<FromPage> extends Pick<PageHostProps, 'html' | 'label'> {
  /** What the page may say. Anything else is dropped. */
  messages: z.ZodType<FromPage>;
  onMessage: (message: FromPage) => void;
  /** The system ended the page and an empty one is starting. What is posted from now on reaches the new one. */
  onRestart: () => void;
}

/**
 * Runs a bundled page: draw `<PageHost key={hostKey} {...hostProps} />` and keep it mounted.
 * `post` never changes, and holds messages back until the page listens.
 */
export function usePage<ToPage, FromPage>({
  html,
  label,
  messages,
  onMessage,
  onRestart,
}: PageParts<FromPage>) {
  const { PageHost } = useServices();
  const ref = useRef<PageHandle>(null);
  const heldBack = useRef<string[] | null>([]);
  const [hostKey, setHostKey] = useState(0);

  const post = useCallback((message: ToPage) => {
    const text = JSON.stringify(message);
    if (heldBack.current) heldBack.current.push(text);
    else ref.current?.post(text);
  }, []);

  function receive(text: string) {
    if (text === PAGE_READY) {
      for (const held of heldBack.current ?? []) ref.current?.post(held);
      heldBack.current = null;
      return;
    }
    const parsed = messages.safeParse(JSON.parse(text));
    if (parsed.success) onMessage(parsed.data);
  }

  function onGone() {
    heldBack.current = [];
    setHostKey((key) => key + 1);
    onRestart();
  }

  const hostProps: PageHostProps = { ref, html, label, onMessage: receive, onGone };
  return { PageHost, hostKey, hostProps, post };
}
