import { partition } from 'es-toolkit';
import { useState } from 'react';

import LabelRow from './LabelRow.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import Card from '../../common/Card.js';
import PagedList from '../../common/PagedList.js';
import Section from '../../common/Section.js';
import TextButton from '../../common/TextButton.js';

const PAGE_SIZE = 20;

/** The recurring waypoint labels. Those that were taken for stop names are shown on request. */
const LabelList = ({ labels, onChange }) => {
  const [showsNames, setShowsNames] = useState(false);
  if (labels.length === 0) return null;
  const [names, buttons] = partition(
    labels,
    ({ meaning, isChosen }) => meaning === 'NAME' && !isChosen
  );
  const renderLabel = (label) => (
    <LabelRow
      key={label.key}
      label={label}
      onChange={(meaning) =>
        onChange(
          labels.map((other) => (other === label ? { ...label, meaning, isChosen: true } : other))
        )
      }
    />
  );
  return (
    <Section title="What the waypoint labels mean">
      <Card>
        <PagedList
          items={showsNames ? labels : buttons}
          pageSize={PAGE_SIZE}
          renderItem={renderLabel}
        />
        {names.length > 0 && !showsNames && (
          <TextButton
            label={`Show ${formatCount(names.length, 'repeated stop name')}`}
            onPress={() => setShowsNames(true)}
          />
        )}
      </Card>
    </Section>
  );
};

export default LabelList;
