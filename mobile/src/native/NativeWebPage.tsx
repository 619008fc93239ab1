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
      nestedScrollEnabled
      allowsInlineMediaPlayback
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
    />
  );
}
