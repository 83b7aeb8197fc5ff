import { useNavigation } from '@react-navigation/native';

import { listStopPatterns } from '../../../../core/network/queries.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatDirection, formatRouteTitle } from '../../../../core/text/routeLabels.js';
import { isolateDirection } from '../../../../core/text/typography.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import Notice from '../../common/Notice.js';
import Section from '../../common/Section.js';
import { useToneColors } from '../../hooks/useToneColors.js';

const formatPattern = (network, pattern) =>
  `${isolateDirection(formatRouteTitle(network.linesById.get(pattern.lineId).name))} ${formatDirection(pattern)}`;

function describeStop(network, stop) {
  const [{ pattern, seq }] = listStopPatterns(network, stop);
  return {
    subject: `stop ${seq} of ${formatPattern(network, pattern)}`,
    target: ['SharedStop', { sharedStopId: stop.id }],
  };
}

// `describeItem` gives the first item's name, and the screen that has its remedy.
const PROBLEM_KINDS = {
  otherZoneRoutes: {
    icon: 'map-clock-outline',
    formatTitle: (count) => `${formatCount(count, 'run')} in another time zone`,
    advice: 'A feed has one time zone. Check',
    describeItem: (_network, route) => ({
      subject: isolateDirection(route.name),
      target: ['RouteDetails', { routeId: route.id }],
    }),
  },
  flaggedRuns: {
    icon: 'alert-outline',
    formatTitle: (count) => `${formatCount(count, 'run')} to check`,
    advice: 'A run that goes another way is left out. Open',
    describeItem: (network, run) => ({
      subject: formatPattern(network, run),
      target: ['Line', { lineId: run.lineId, routeId: run.route.id }],
    }),
  },
  conflictingPatterns: {
    icon: 'call-split',
    formatTitle: (count) => `${formatCount(count, 'service')} changed on two devices`,
    advice: 'The feed takes one version. Check',
    describeItem: (network, pattern) => ({
      subject: formatPattern(network, pattern),
      target: ['LineService', { patternId: pattern.id }],
    }),
  },
  conflictingStops: {
    icon: 'call-split',
    formatTitle: (count) => `${formatCount(count, 'stop')} changed on two devices`,
    advice: 'The feed takes one version. Check',
    describeItem: describeStop,
  },
  unnamedStops: {
    icon: 'rename-box-outline',
    formatTitle: (count) => `${formatCount(count, 'stop')} with no name`,
    advice: 'Passengers would see only a number. Name',
    describeItem: describeStop,
  },
  distantStops: {
    icon: 'map-marker-alert-outline',
    formatTitle: (count) => `${formatCount(count, 'stop')} far from the path`,
    advice: 'Check the position of',
    describeItem: describeStop,
  },
  shortPatterns: {
    icon: 'bus-stop',
    formatTitle: (count) => `${formatCount(count, 'direction')} with fewer than 2 stops`,
    advice: 'That makes no trip. Open',
    describeItem: (network, pattern) => ({
      subject: formatPattern(network, pattern),
      target: ['Line', { lineId: pattern.lineId, patternId: pattern.id }],
    }),
  },
};

/** Lists a result of findFeedProblems. Each row opens the first case of its kind. */
const FeedProblems = ({ network, problems }) => {
  const navigation = useNavigation();
  const { backgroundColor, color } = useToneColors('warning');
  const kinds = Object.keys(PROBLEM_KINDS).filter((kind) => problems[kind].length > 0);

  function renderProblem(kind) {
    const { icon, formatTitle, advice, describeItem } = PROBLEM_KINDS[kind];
    const { subject, target } = describeItem(network, problems[kind][0]);
    return (
      <ListRow
        key={kind}
        icon={icon}
        color={color}
        title={formatTitle(problems[kind].length)}
        description={`${advice} ${subject}.`}
        onPress={() => navigation.push(...target)}
      />
    );
  }

  return (
    <Section title="Before you share">
      {kinds.length > 0 ? (
        <Card style={{ backgroundColor }}>{kinds.map(renderProblem)}</Card>
      ) : (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message="Every stop has a name, and no run is left to check."
        />
      )}
    </Section>
  );
};

export default FeedProblems;
