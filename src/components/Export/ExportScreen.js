import { useAtomValue } from 'jotai';
import { useState } from 'react';

import ContentNotices from './components/ContentNotices.js';
import DecimalCommaSwitch from './components/DecimalCommaSwitch.js';
import FeedSection from './components/FeedSection.js';
import FormatChoice from './components/FormatChoice.js';
import SelectionSummary from './components/SelectionSummary.js';
import { describeFileError } from '../../../core/formats/describeFileError.js';
import { MAX_IMPORT_BYTES } from '../../../core/limits.js';
import { agencyAtom, routesByIdAtom } from '../../state/selectors.js';
import ActionButton from '../common/ActionButton.js';
import ChoiceField from '../common/ChoiceField.js';
import DeletedPage from '../common/DeletedPage.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import ProgressButton from '../common/ProgressButton.js';
import { useProgressAction } from '../hooks/useProgressAction.js';
import { useServices } from '../hooks/useServices.js';

const PATH_LABELS = { SNAPPED: 'Snapped to roads', RAW: 'As recorded' };
const OVERSIZED_MESSAGE =
  'That file is too large to import back. For a backup, use Back up in Settings.';

const ExportScreen = ({ navigation, route: { params } }) => {
  const { exporter } = useServices();
  const routesById = useAtomValue(routesByIdAtom);
  const feedDetails = useAtomValue(agencyAtom);
  const routeIds = params.routeIds.filter((routeId) => routesById.has(routeId));
  const routes = routeIds.map((routeId) => routesById.get(routeId));
  const [format, setFormat] = useState('GPX');
  const [path, setPath] = useState('SNAPPED');
  const [sharedFormat, setSharedFormat] = useState(null);
  const [isOversized, setIsOversized] = useState(false);
  const share = useProgressAction(async (onProgress) => {
    setSharedFormat(format);
    const isRaw = path === 'RAW';
    const { content } = await exporter.shareRoutes(routeIds, { format, isRaw, onProgress });
    setIsOversized(format === 'GPX' && content.length > MAX_IMPORT_BYTES);
  });
  const editFeedDetails = () => navigation.navigate('FeedDetails');

  if (routes.length === 0) return <DeletedPage />;
  return (
    <Page
      title="Export"
      footer={
        format === 'GTFS' && !feedDetails ? (
          <ActionButton fill label="Continue" onPress={editFeedDetails} />
        ) : (
          <ProgressButton
            label="Share"
            icon="share-variant"
            action={share}
            progressLabel="Preparing the file"
            errorMessage={share.error && format === sharedFormat && describeFileError(share.error)}
          />
        )
      }>
      {isOversized && <Notice tone="warning" message={OVERSIZED_MESSAGE} />}
      <SelectionSummary routes={routes} />
      <FormatChoice value={format} onChange={setFormat} />
      <ContentNotices routes={routes} format={format} />
      {format === 'CSV' && <DecimalCommaSwitch />}
      {format === 'GTFS' && <FeedSection feedDetails={feedDetails} onEdit={editFeedDetails} />}
      {routes.some((route) => route.snappedTrackId) && (
        <ChoiceField label="Path" options={PATH_LABELS} value={path} onChange={setPath} />
      )}
      <Notice tone="neutral" icon="file-outline" message={exporter.getFileName(routes, format)} />
    </Page>
  );
};

export default ExportScreen;
