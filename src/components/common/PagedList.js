import { useState } from 'react';

import TextButton from './TextButton.js';

/** Renders `items` one page at a time. */
const PagedList = ({ items, pageSize = 40, renderItem }) => {
  const [pageCount, setPageCount] = useState(1);
  const hiddenCount = items.length - pageCount * pageSize;
  return (
    <>
      {items.slice(0, pageCount * pageSize).map(renderItem)}
      {hiddenCount > 0 && (
        <TextButton
          label={`Show more (${hiddenCount})`}
          onPress={() => setPageCount(pageCount + 1)}
        />
      )}
    </>
  );
};

export default PagedList;
