import { useState } from 'react';

import TextButton from './TextButton.js';

/** Renders `items` one page at a time. */
const PagedList = ({ items, pageSize = 40, renderItem }) => {
  const [pageCount, setPageCount] = useState(1);
  // One more item takes no more room than the button.
  const shownCount = pageCount * pageSize + (items.length === pageCount * pageSize + 1 ? 1 : 0);
  const hiddenCount = items.length - shownCount;
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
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
