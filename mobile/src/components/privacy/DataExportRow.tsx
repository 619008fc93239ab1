import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useShareFileMutation } from '../../api/files';
import { DATA_EXPORT_FILE } from '../../api/privacy';
import { useIsOnline } from '../../stores/connectionStore';
import { usePalette } from '../../theme/PaletteProvider';
import { MenuRow } from '../common/Menu';

export function DataExportRow({ subtitle }: { subtitle?: string }): ReactElement {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { mutate: shareFile, isPending } = useShareFileMutation();

  return (
    <MenuRow
      icon="download-outline"
      title="Download my data"
      subtitle={isOnline ? subtitle : 'Connect to the internet to download it.'}
      trailing={
        isPending ? <ActivityIndicator aria-label="Downloading" color={palette.brand} /> : undefined
      }
      onPress={isOnline && !isPending ? () => shareFile(DATA_EXPORT_FILE) : undefined}
    />
  );
}
