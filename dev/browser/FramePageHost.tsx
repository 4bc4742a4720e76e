import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageHostProps } from '../../src/device/services';

/** What react-native-webview gives a page on a phone. */
const BRIDGE = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };</script>`;

export function FramePageHost({ ref, html, label, onMessage }: PageHostProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const page = useMemo(() => html.replace('<head>', `<head>${BRIDGE}`), [html]);

  // A sandboxed frame has no origin to name.
  useImperativeHandle(
    ref,
    () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );

  useEffect(() => {
    const receive = ({ source, data }: MessageEvent<string>) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <View style={styles.host}>
      <iframe ref={frame} title={label} sandbox="allow-scripts" srcDoc={page} style={frameStyle} />
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
const frameStyle = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;
