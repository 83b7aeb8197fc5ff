import Card from './Card.js';
import ListRow from './ListRow.js';

const SafetyWarnings = () => (
  <>
    <Card>
      <ListRow
        icon="steering-off"
        title="Never use your phone while driving"
        description="Let a passenger add the stops, or start before you set off and add them afterwards."
      />
    </Card>
    <Card>
      <ListRow
        icon="battery-alert-variant-outline"
        title="Background GPS drains the battery"
        description="Recording goes on with the screen locked. Bring a charger for long days."
      />
    </Card>
  </>
);

export default SafetyWarnings;
