import { createGpxFileName, writeGpx } from '../../gpx/writeGpx.js';
import { IconButton } from '../../ui/IconButton.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';

export function ExportButton({ record: { name, kind, activity }, points }) {
  const { sharing } = useRuntime().platform;
  const [exportGpx, isExporting] = useAction(
    () =>
      sharing.shareFile({
        fileName: createGpxFileName(name),
        content: writeGpx({ name, kind, activity, points }),
        mimeType: 'application/gpx+xml',
        uti: 'com.topografix.gpx',
      }),
    'The GPX file could not be exported. Free some space and try again.',
  );
  return (
    <IconButton
      variant="square"
      icon="tray-arrow-up"
      label="Export GPX"
      isLoading={isExporting}
      onPress={exportGpx}
    />
  );
}
