import { useState } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { Notice } from '@/components/ui/Notice';
import { isProviderUrl } from '@/domain/payments/hostedPage';
import { useAppTheme } from '@/hooks/useAppTheme';

import type { HostedPageViewProps } from './hostedPageProps';

/** The library opens a URL outside this list in the system browser, so the list admits every URL. */
const ALL_ORIGINS = ['*'];

export function HostedPageView({ page, title, onLoad, onError }: HostedPageViewProps) {
  const { colors } = useAppTheme();
  const [hasBlockedLink, setHasBlockedLink] = useState(false);

  // iOS also reports subframes, which a bank's card verification needs. Android omits the flag.
  function shouldStartLoad({
    url,
    isTopFrame = true,
  }: WebViewNavigation & { isTopFrame?: boolean }) {
    return !isTopFrame || isProviderUrl(page, url);
  }

  return (
    <>
      {/* The enclosing native modal would cover a toast. */}
      {hasBlockedLink && <Notice tone="danger" message="Links can’t be opened from this page." />}
      <WebView
        accessibilityLabel={title}
        source={{ uri: page.url }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={shouldStartLoad}
        onOpenWindow={() => setHasBlockedLink(true)}
        incognito
        onLoad={onLoad}
        onError={onError}
        onHttpError={onError}
        onContentProcessDidTerminate={onError}
        onRenderProcessGone={onError}
        style={{ backgroundColor: colors.page }}
      />
    </>
  );
}
