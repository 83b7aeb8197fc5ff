import VersionsForm from './components/VersionsForm.js';
import ActionButton from '../common/ActionButton.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';
import { useConflictVersions } from '../status/useConflictVersions.js';

const CompareVersionsScreen = ({ navigation, route: { params } }) => {
  const { original, copy } = useConflictVersions(params.routeId);
  if (original) return <VersionsForm key={copy.id} original={original} copy={copy} />;
  const message = copy
    ? 'The original route has been deleted. You can keep its conflict copy, or delete that too.'
    : 'This conflict has been resolved. There is nothing left to compare.';
  return (
    <Page title="Compare versions">
      <EmptyState icon={copy ? 'delete-empty-outline' : 'check'} message={message}>
        <ActionButton label="Back to routes" onPress={navigation.popToTop} />
      </EmptyState>
    </Page>
  );
};

export default CompareVersionsScreen;
