import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../lib/device';

const PAGE_URL_PATTERN = /^(https?|about|blob|data):/i;

/** Without onMessage or injected script, the page has no bridge to the app and no token. */
export function NativeWebPage({ url, title, onLoad, onError }: WebPageProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      incognito
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaCapturePermissionGrantType="deny"
      // The default list blocks about:srcdoc frames, and lets a page open another app with no prompt.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => PAGE_URL_PATTERN.test(request.url)}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      // The system can end the page's process while the app is in the background, leaving it blank.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
