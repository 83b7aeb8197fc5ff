import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';

/** Says what a screen is for. `children` are further rows. */
const IntroCard = ({ icon, title, message, children }) => (
  <Card>
    <ListRow icon={icon} title={title} description={message} />
    {children}
  </Card>
);

export default IntroCard;
