import { useAtomValue } from 'jotai';
import { useState } from 'react';

import ContentNotices from './components/ContentNotices.js';
import DecimalCommaSwitch from './components/DecimalCommaSwitch.js';
import FormatChoice from './components/FormatChoice.js';
import SelectionSummary from './components/SelectionSummary.js';
import ShareButton from './components/ShareButton.js';
import { useExportedRoutes } from './useExportedRoutes.js';
import { EXPORT_FORMATS } from '../../../core/formats/exportFormats.js';
import { MAX_IMPORT_BYTES } from '../../../core/limits.js';
import { networkAtom } from '../../state/networkAtoms.js';
import ActionButton from '../common/ActionButton.js';
import ChoiceField from '../common/ChoiceField.js';
import DeletedPage from '../common/DeletedPage.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import { useServices } from '../hooks/useServices.js';

const PATH_LABELS = { SNAPPED: 'Snapped to roads', RAW: 'As recorded' };
const OVERSIZED_MESSAGE =
  'That file is too large to import back. For a backup, use Back up in Settings.';

/** `params` is { routeIds }, with the `format` to choose first. */
const ExportScreen = ({ navigation, route: { params } }) => {
  const { routeIds, format: initialFormat = 'GPX' } = params;
  const { exporter } = useServices();
  const network = useAtomValue(networkAtom);
  const routes = useExportedRoutes(routeIds);
  const [format, setFormat] = useState(initialFormat);
  const [path, setPath] = useState('SNAPPED');
  const [isOversized, setIsOversized] = useState(false);
  const { mimeType, patternParts = ['path'] } = EXPORT_FORMATS[format];
  const isRaw = path === 'RAW';

  if (routes.length === 0) return <DeletedPage routeCount={routeIds.length} />;
  return (
    <Page
      title="Export"
      footer={
        format === 'GTFS' ? (
          <ActionButton
            fill
            label="Continue"
            onPress={() => navigation.navigate('FeedExport', { routeIds, isRaw })}
          />
        ) : (
          <ShareButton
            key={format}
            routes={routes}
            format={format}
            isRaw={isRaw}
            onShare={({ content }) =>
              setIsOversized(format === 'GPX' && content.length > MAX_IMPORT_BYTES)
            }
          />
        )
      }>
      {isOversized && <Notice tone="warning" message={OVERSIZED_MESSAGE} />}
      <SelectionSummary routes={routes} hasSharedStops={'patternParts' in EXPORT_FORMATS[format]} />
      <FormatChoice value={format} initialValue={initialFormat} onChange={setFormat} />
      {format !== 'GTFS' && <ContentNotices network={network} routes={routes} format={format} />}
      {mimeType === 'text/csv' && <DecimalCommaSwitch />}
      {patternParts.includes('path') && routes.some((route) => route.snappedTrackId) && (
        <ChoiceField label="Path" options={PATH_LABELS} value={path} onChange={setPath} />
      )}
      <Notice tone="neutral" icon="file-outline" message={exporter.getFileName(routes, format)} />
    </Page>
  );
};

export default ExportScreen;
