import { useState } from 'react';

import TextButton from './TextButton.js';

const PAGE_SIZE = 40;

/** Renders `items` one page at a time, and at least up to `requiredIndex`. */
const PagedList = ({ items, requiredIndex = 0, renderItem }) => {
  const [pageCount, setPageCount] = useState(1);
  const visiblePageCount = Math.max(pageCount, Math.floor(requiredIndex / PAGE_SIZE) + 1);
  const hiddenCount = items.length - visiblePageCount * PAGE_SIZE;
  return (
    <>
      {items.slice(0, visiblePageCount * PAGE_SIZE).map(renderItem)}
      {hiddenCount > 0 && (
        <TextButton
          label={`Show more (${hiddenCount})`}
          onPress={() => setPageCount(visiblePageCount + 1)}
        />
      )}
    </>
  );
};

export default PagedList;
