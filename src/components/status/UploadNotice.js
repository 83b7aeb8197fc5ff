import { useUploadJobText } from './useUploadJobText.js';
import Notice from '../common/Notice.js';
import { useJob } from '../hooks/useJob.js';
import { useServices } from '../hooks/useServices.js';

const FAILED_NOTICE = { title: 'Upload failed' };
const PENDING_NOTICE = { title: 'Upload delayed', tone: 'warning', icon: 'clock-outline' };

/** Says why the route's last upload attempt failed, if it did. */
const UploadNotice = ({ route }) => {
  const { jobs } = useServices();
  const job = useJob('UPLOAD', route.id);
  const message = useUploadJobText(job);
  if (!job?.lastError) return null;
  return (
    <Notice
      {...(job.nextAttemptAt === null ? FAILED_NOTICE : PENDING_NOTICE)}
      message={message}
      action={{
        label: 'Retry',
        accessibilityLabel: 'Retry upload',
        onPress: () => jobs.retryJob('UPLOAD', route.id),
      }}
    />
  );
};

export default UploadNotice;
