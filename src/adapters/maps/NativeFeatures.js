import { useLayoutEffect, useRef, useState } from 'react';

import NativeLine from './NativeLine.js';
import NativeMarker from './NativeMarker.js';
import { assignSlots } from './assignSlots.js';

// Android reads a marker's zIndex only when it creates the marker.
const getMarkerType = ({ size, zIndex }) => `MARKER ${size} ${zIndex}`;

/** The map's children, as an append-only list of slots. */
const NativeFeatures = (props) => {
  const { lines, getLineColor, markers, renderMarker, onPress, onDragMarker } = props;
  const [assignment, setAssignment] = useState({ slots: [] });
  if (assignment.lines !== lines || assignment.markers !== markers) {
    const items = [
      ...lines.map((line) => ({ ...line, type: line.isDashed ? 'DASHED' : 'SOLID' })),
      ...markers.map((marker) => ({ id: marker.id, type: getMarkerType(marker), marker })),
    ];
    setAssignment({ lines, markers, slots: assignSlots(assignment.slots, items) });
  }

  // Markers read the handlers from a ref, so new handlers do not render every marker again.
  const handlersRef = useRef(null);
  useLayoutEffect(() => {
    handlersRef.current = { onPress, onDragMarker };
  });

  return assignment.slots.map(({ type, item }, index) =>
    type.startsWith('MARKER') ? (
      <NativeMarker
        key={index}
        marker={item?.marker}
        renderMarker={renderMarker}
        handlersRef={handlersRef}
      />
    ) : (
      <NativeLine
        key={index}
        points={item?.points}
        isDashed={type === 'DASHED'}
        color={item ? getLineColor(item) : undefined}
        width={item?.width}
      />
    )
  );
};

export default NativeFeatures;
