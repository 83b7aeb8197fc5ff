import { partition } from 'es-toolkit';
import { useAtomValue } from 'jotai';

import UploadRow from './UploadRow.js';
import { summarizeUploadJobs } from '../../../../core/accounts/uploadStatus.js';
import { uploadJobsAtom } from '../../../state/accountAtoms.js';
import ActionButton from '../../common/ActionButton.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import PagedList from '../../common/PagedList.js';
import Section from '../../common/Section.js';
import { useServices } from '../../hooks/useServices.js';

/** The waiting uploads, those with an error first. */
const UploadList = () => {
  const { jobs } = useServices();
  const uploadJobs = useAtomValue(uploadJobsAtom);
  const [failedJobs, queuedJobs] = partition(uploadJobs, (job) => job.lastError !== null);
  const retryFailedJobs = () =>
    jobs.retryJobs(
      'UPLOAD',
      failedJobs.map((job) => job.routeId)
    );
  return (
    <Section title={summarizeUploadJobs(uploadJobs)}>
      {failedJobs.length > 0 && (
        <ActionButton
          variant="secondary"
          icon="refresh"
          label="Retry now"
          onPress={retryFailedJobs}
        />
      )}
      <Card>
        {uploadJobs.length === 0 && (
          <ListRow
            icon="check-circle-outline"
            title="Up to date"
            description="Routes upload when you finish them, and again when you correct them."
          />
        )}
        <PagedList
          items={[...failedJobs, ...queuedJobs]}
          renderItem={(job) => <UploadRow key={job.id} job={job} />}
        />
      </Card>
    </Section>
  );
};

export default UploadList;
