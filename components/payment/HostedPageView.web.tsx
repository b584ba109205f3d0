import type { HostedPageViewProps } from './hostedPageProps';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** The sandbox stops the page from navigating the app's window or opening another. */
export function HostedPageView({ page, title, onLoad, onError }: HostedPageViewProps) {
  return (
    <iframe
      title={title}
      src={page.url}
      sandbox="allow-forms allow-scripts allow-same-origin"
      referrerPolicy="no-referrer"
      onLoad={onLoad}
      onError={onError}
      style={FRAME_STYLE}
    />
  );
}
