import Card from '../../common/Card.js';
import RadioRow from '../../common/RadioRow.js';
import Section from '../../common/Section.js';
import { useAuthorLabel } from '../../hooks/useAuthorLabel.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { describeDifference } from '../describeDifference.js';

const DifferenceCard = ({ difference, utcOffsetMinutes, choice, onChoose }) => {
  const { formatTime, formatDistance } = useFormatters();
  const formatAuthor = useAuthorLabel();
  const { original, copy } = difference.authors;
  const labels = { original: formatAuthor(original, copy), copy: formatAuthor(copy, original) };
  const { title, texts } = describeDifference(difference, {
    formatDistance,
    formatTime: (time) => formatTime(time, utcOffsetMinutes),
  });
  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title}>
        {Object.entries(texts).map(([version, text]) => (
          <RadioRow
            key={version}
            selected={choice === version}
            title={text}
            description={labels[version]}
            onPress={() => onChoose(version)}
          />
        ))}
      </Card>
    </Section>
  );
};

export default DifferenceCard;
