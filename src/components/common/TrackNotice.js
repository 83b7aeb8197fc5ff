import Notice from './Notice.js';

/** Explains the `error` of useRouteTracks. Renders nothing without one. */
const TrackNotice = ({ error, onRetry }) => {
  if (!error) return null;
  return error.code === 'TRACK_MISSING' ? (
    <Notice
      tone="info"
      icon="cloud-download-outline"
      title="The path is still downloading"
      message="You can edit and export this route once it has synced."
    />
  ) : (
    <Notice
      title="The saved path cannot be read"
      message="You can read the stops, but not edit or export this route."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
};

export default TrackNotice;
