import VersionsForm from './components/VersionsForm.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';
import { useConflictVersions } from '../status/useConflictVersions.js';

const CompareVersionsScreen = ({ route: { params } }) => {
  const { original, copy } = useConflictVersions(params.routeId);
  if (original) return <VersionsForm key={copy.id} original={original} copy={copy} />;
  return (
    <Page title="Compare versions">
      <EmptyState icon="check" message="There is only one version of this route now." />
    </Page>
  );
};

export default CompareVersionsScreen;
