import { useAsyncAction } from '../../src/components/hooks/useAsyncAction.js';
import { loadSampleSurvey } from '../survey/loadSampleSurvey.js';

const SampleSurveyButton = ({ services, town }) => {
  const loading = useAsyncAction(() =>
    services.snackbar.runWithRetry(() => loadSampleSurvey(services, town))
  );
  return (
    <button disabled={loading.isRunning} onClick={() => loading.runAction()}>
      Load a sample survey
    </button>
  );
};

export default SampleSurveyButton;
