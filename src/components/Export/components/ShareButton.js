import { describeFileError } from '../../../../core/formats/describeFileError.js';
import ProgressButton from '../../common/ProgressButton.js';
import { useProgressAction } from '../../hooks/useProgressAction.js';
import { useServices } from '../../hooks/useServices.js';

/** Exports `routes` and opens the share sheet. Give it the format as its key, to reset its error. */
const ShareButton = ({ routes, format, isRaw, onShare }) => {
  const { exporter } = useServices();
  const share = useProgressAction(async (onProgress) => {
    const routeIds = routes.map(({ id }) => id);
    const file = await exporter.shareRoutes(routeIds, { format, isRaw, onProgress });
    onShare?.(file);
  });
  return (
    <ProgressButton
      cancellable
      label="Share"
      icon="share-variant"
      action={share}
      progressLabel="Preparing the file"
      errorMessage={share.error && describeFileError(share.error)}
    />
  );
};

export default ShareButton;
