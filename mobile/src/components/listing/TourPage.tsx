import { useCameraPermissions } from 'expo-image-picker';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { showErrorToast } from '../../lib/toasts';
import { EmbeddedPage } from '../common/EmbeddedPage';
import { EmptyView } from '../common/EmptyView';

interface TourPageProps {
  tourUrl: string;
}

function EmbeddedTour({ tourUrl }: TourPageProps): ReactElement {
  return <EmbeddedPage url={tourUrl} title="Virtual tour" />;
}

/**
 * On Android, react-native-webview passes the app's camera permission to any page with no prompt,
 * and an owner chooses tourUrl. A browser asks for each site.
 */
function AndroidTour({ tourUrl }: TourPageProps): ReactElement | null {
  const [cameraPermission] = useCameraPermissions();
  if (!cameraPermission) return null;
  if (!cameraPermission.granted) return <EmbeddedTour tourUrl={tourUrl} />;

  return (
    <EmptyView
      icon="cube"
      title="This tour opens in your browser"
      message={`It is on ${new URL(tourUrl).hostname}. Your browser keeps that site away from your camera.`}
      action={{ label: 'Open the tour', onPress: () => openURL(tourUrl).catch(showErrorToast) }}
    />
  );
}

export const TourPage = Platform.OS === 'android' ? AndroidTour : EmbeddedTour;
