import { fireEvent, render, screen } from '@testing-library/react-native';

import { HostedPageView } from '@/components/payment/HostedPageView';

const PAGE = {
  url: 'https://pay.example.test/checkout/1',
  allowedOrigins: ['https://pay.example.test'],
};

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(onError = jest.fn()) {
  render(
    <HostedPageView page={PAGE} title="Secure checkout" onLoad={jest.fn()} onError={onError} />,
  );
  return screen.getByLabelText('Secure checkout');
}

function requestNavigation(request) {
  return renderWebView().props.onShouldStartLoadWithRequest(request);
}

test('loads the provider’s page', () => {
  expect(renderWebView().props.source).toEqual({ uri: PAGE.url });
});

test('allows navigation within the provider’s origin', () => {
  expect(requestNavigation({ url: 'https://pay.example.test/done' })).toBe(true);
});

test.each([
  'https://other.example.test/',
  'http://pay.example.test/',
  'https://pay.example.test.other.test/',
  'https://pay.example.test@other.test/',
  'https://pay.example.test:8443/',
  'dinkwell://receipts',
  'javascript:void(0)',
])('blocks navigation to %s', (url) => {
  expect(requestNavigation({ url })).toBe(false);
});

test('allows a bank’s verification frame inside the page', () => {
  expect(requestNavigation({ url: 'https://bank.example.test/', isTopFrame: false })).toBe(true);
});

test('admits every origin, so that the library never opens a blocked URL in the browser', () => {
  expect(renderWebView().props.originWhitelist).toEqual(['*']);
});

test.each(['error', 'httpError', 'renderProcessGone'])('reports the %s event', (eventName) => {
  const onError = jest.fn();
  fireEvent(renderWebView(onError), eventName);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('explains a blocked link in place, because the modal would cover a toast', () => {
  fireEvent(renderWebView(), 'openWindow');
  expect(screen.getByText('Links can’t be opened from this page.')).toBeOnTheScreen();
});
