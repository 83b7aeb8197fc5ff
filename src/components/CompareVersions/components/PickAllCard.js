import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import Section from '../../common/Section.js';

const TITLES = {
  original: 'Pick all from the current route',
  copy: 'Pick all from the conflict copy',
};

const PickAllCard = ({ differenceCount, onPick }) => (
  <Section title={`${differenceCount} differences`}>
    <Card>
      {Object.entries(TITLES).map(([version, title]) => (
        <ListRow
          key={version}
          icon="check-all"
          title={title}
          right={null}
          onPress={() => onPick(version)}
        />
      ))}
    </Card>
  </Section>
);

export default PickAllCard;
