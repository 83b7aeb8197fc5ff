import Notice from '../../common/Notice.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const PausedNotice = ({ route, style }) => {
  const { formatShortTime } = useFormatters();
  const { isInterrupted, endedAt } = route.segments.at(-1);
  return (
    <Notice
      pinned
      tone="warning"
      icon="pause-circle-outline"
      title="Nothing is being recorded"
      message={
        isInterrupted
          ? `Recording was interrupted at ${formatShortTime(endedAt, route.utcOffsetMinutes)}. Tap Resume.`
          : 'Tap Resume before the bus moves.'
      }
      style={style}
    />
  );
};

export default PausedNotice;
