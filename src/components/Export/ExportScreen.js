import { useAtomValue } from 'jotai';
import { useState } from 'react';

import FormatChoice from './components/FormatChoice.js';
import SelectionSummary from './components/SelectionSummary.js';
import { describeFileError } from '../../../core/formats/describeFileError.js';
import { routesByIdAtom } from '../../state/selectors.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';
import ProgressButton from '../common/ProgressButton.js';
import SecondaryText from '../common/SecondaryText.js';
import Section from '../common/Section.js';
import SegmentedChoice from '../common/SegmentedChoice.js';
import { useProgressAction } from '../hooks/useProgressAction.js';
import { useServices } from '../hooks/useServices.js';

const PATH_LABELS = { SNAPPED: 'Snapped to roads', RAW: 'As recorded' };

const ExportScreen = ({ route: { params } }) => {
  const { exporter } = useServices();
  const routesById = useAtomValue(routesByIdAtom);
  const routeIds = params.routeIds.filter((routeId) => routesById.has(routeId));
  const routes = routeIds.map((routeId) => routesById.get(routeId));
  const [format, setFormat] = useState('GPX');
  const [path, setPath] = useState('SNAPPED');
  const share = useProgressAction((onProgress) =>
    exporter.shareRoutes(routeIds, { format, isRaw: path === 'RAW', onProgress })
  );

  if (routes.length === 0) {
    return (
      <Page title="Export">
        <EmptyState icon="delete-outline" message="This route has been deleted." />
      </Page>
    );
  }
  return (
    <Page
      title="Export"
      footer={
        <ProgressButton
          label="Share"
          icon="share-variant"
          action={share}
          progressLabel="Preparing the file"
          errorMessage={share.error && describeFileError(share.error)}
        />
      }>
      <SelectionSummary routes={routes} />
      <FormatChoice value={format} onChange={setFormat} />
      {routes.some((route) => route.snappedTrackId) && (
        <Section title="Path">
          <SegmentedChoice label="Path" options={PATH_LABELS} value={path} onChange={setPath} />
        </Section>
      )}
      <SecondaryText>{exporter.getFileName(routes, format)}</SecondaryText>
    </Page>
  );
};

export default ExportScreen;
