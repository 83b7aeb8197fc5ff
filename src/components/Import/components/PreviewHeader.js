import FailureList from './FailureList.js';
import FileNotice from './FileNotice.js';
import OmissionNotice from './OmissionNotice.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import BannerCard from '../../common/BannerCard.js';

/** What was found, and what was wrong with the files. `children` are rows under the banner. */
const PreviewHeader = ({ preview, lineCount, children }) => {
  const { drafts, fileNames, truncatedFileNames, failures } = preview;
  const source = fileNames.length > 1 ? `${fileNames.length} files` : fileNames[0];
  return (
    <>
      <BannerCard
        icon="map-marker-path"
        title={`${formatCount(drafts.length, 'ride')} found`}
        message={drafts.length > 1 ? `${formatCount(lineCount, 'line')}, from ${source}` : source}>
        {children}
      </BannerCard>
      <FailureList failures={failures} />
      {truncatedFileNames.length > 0 && (
        <FileNotice
          tone="warning"
          icon="content-cut"
          fileNames={truncatedFileNames}
          formatTitle={(subject) => `The end of ${subject} is missing`}
          message="You can import the part that is complete."
        />
      )}
      <OmissionNotice omissionCounts={preview.omissionCounts} />
    </>
  );
};

export default PreviewHeader;
