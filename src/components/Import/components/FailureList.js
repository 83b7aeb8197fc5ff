import { groupBy } from 'es-toolkit';

import FileNotice from './FileNotice.js';
import { describeFileError } from '../../../../core/formats/describeFileError.js';
import PagedList from '../../common/PagedList.js';

const PAGE_SIZE = 3;

/** One notice per cause, which names the files that could not be imported for it. */
const FailureList = ({ failures }) => (
  <PagedList
    items={Object.entries(groupBy(failures, ({ error }) => describeFileError(error)))}
    pageSize={PAGE_SIZE}
    renderItem={([message, causeFailures]) => (
      <FileNotice
        key={message}
        fileNames={causeFailures.map(({ fileName }) => fileName)}
        formatTitle={(subject) => `Could not import ${subject}`}
        message={message}
      />
    )}
  />
);

export default FailureList;
