import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../lib/device';
import { AppText } from './AppText';
import { EmptyView } from './EmptyView';
import { Icon } from './Icon';
import { SkeletonBlock, SkeletonGroup } from './Skeletons';

interface EmbeddedPageProps {
  url: string;
  /** Names the page for screen readers and in the failure message: "Virtual tour". */
  title: string;
}

/** Another site's page under its host name, with loading and failure states. Fills its parent. */
export function EmbeddedPage({ url, title }: EmbeddedPageProps): ReactElement {
  const { WebPage } = useDevice();
  const [isLoaded, setIsLoaded] = useState(false);
  // Separate from isLoaded, since a web view also reports a load for an HTTP error page.
  const [hasFailed, setHasFailed] = useState(false);
  const { hostname } = new URL(url);

  function reloadPage(): void {
    setIsLoaded(false);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <EmptyView
        icon="globe"
        title={`${title} did not load`}
        message={`We could not open ${hostname}. Check your connection and try again.`}
        action={{ label: 'Try again', onPress: reloadPage }}
      />
    );
  }
  return (
    <View className="flex-1">
      <View className="flex-row items-center justify-center gap-1.5 bg-surfaceSubtle px-6 py-2">
        <Icon name="globe-outline" size={14} color="textMuted" />
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="head"
          className="shrink">
          {hostname}
        </AppText>
      </View>
      <View className="flex-1">
        <WebPage
          url={url}
          title={title}
          onLoad={() => setIsLoaded(true)}
          onError={() => setHasFailed(true)}
        />
        {!isLoaded && (
          <View className="absolute inset-0 bg-surface">
            <SkeletonGroup>
              <SkeletonBlock className="h-56 rounded-card" />
              <SkeletonBlock className="h-5 w-2/3 rounded-full" />
              <SkeletonBlock className="h-12 rounded-full" />
            </SkeletonGroup>
          </View>
        )}
      </View>
    </View>
  );
}
