import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../lib/device';

/** Without onMessage or injected script, the page has no bridge to the app and no token. */
export function NativeWebPage({ url, title, onLoad, onError }: WebPageProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      incognito
      allowsInlineMediaPlayback
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      // The system can end the page's process while the app is in the background, leaving it blank.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
