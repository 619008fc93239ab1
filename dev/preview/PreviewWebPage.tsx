import type { WebPageProps } from '@zaure/mobile/src/lib/device';
import type { ReactElement } from 'react';

export function PreviewWebPage({ url, title, onLoad, onError }: WebPageProps): ReactElement {
  // An iframe fires its load event for a network failure too, so a request tells the two apart.
  function reportLoadResult(): void {
    fetch(url, { method: 'HEAD', mode: 'no-cors' }).then(onLoad, onError);
  }

  return (
    <iframe
      src={url}
      title={title}
      sandbox="allow-forms allow-same-origin allow-scripts"
      onLoad={reportLoadResult}
      style={{ flex: 1, border: 0 }}
    />
  );
}
