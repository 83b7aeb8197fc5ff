import Notice from '../../common/Notice.js';
import { useIsShortLayout } from '../../hooks/useIsShortLayout.js';

const FULL_TEXT = {
  title: 'Going the other way',
  message: 'Stops are not noted. Tap Add Stop at each.',
};
const SHORT_TEXT = { title: 'Other way: add stops' };

/** It can stay for a whole ride, so in a short window it leaves room for the chips and the bus. */
const OppositeDirectionNotice = ({ style }) => (
  <Notice
    pinned
    tone="warning"
    icon="swap-horizontal"
    {...(useIsShortLayout() ? SHORT_TEXT : FULL_TEXT)}
    style={style}
  />
);

export default OppositeDirectionNotice;
