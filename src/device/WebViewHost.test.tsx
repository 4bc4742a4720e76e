import { render, screen } from '@testing-library/react-native';

import { WebViewHost } from './WebViewHost';

function showPage() {
  const listeners = { onMessage: jest.fn(), onGone: jest.fn() };
  render(<WebViewHost ref={null} html="<p>" label="Editor" {...listeners} />);
  return { ...listeners, webView: screen.getByLabelText('Editor').props };
}

test('the page can go nowhere', () => {
  const addresses = ['about:blank', 'https://example.test/', 'file:///etc/hosts', 'data:text/html,', 'tel:1'];
  const { webView } = showPage();
  expect(addresses.filter((url) => webView.onShouldStartLoadWithRequest({ url }))).toEqual(['about:blank']);
});

test("the page's messages arrive as text", () => {
  const { webView, onMessage } = showPage();
  webView.onMessage({ nativeEvent: { data: 'ready' } });
  expect(onMessage).toHaveBeenCalledWith('ready');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('%s reports the page gone', (event) => {
  const { webView, onGone } = showPage();
  webView[event]({ nativeEvent: {} });
  expect(onGone).toHaveBeenCalledTimes(1);
});
