import { maxBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import LineDialog from './LineDialog.js';
import RideRow from './RideRow.js';
import { getLineKey } from '../../../../core/network/lineKey.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatRouteTitle } from '../../../../core/text/routeLabels.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { linesAtom } from '../../../state/networkAtoms.js';
import { spacing } from '../../../styles/theme.js';
import Card from '../../common/Card.js';
import IconAction from '../../common/IconAction.js';
import ListRow from '../../common/ListRow.js';
import PagedList from '../../common/PagedList.js';
import RouteDisc from '../../common/RouteDisc.js';
import RouteThumbnail from '../../common/RouteThumbnail.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';

const PAGE_SIZE = 10;
const MIN_WIDTH_FOR_DISC = 330;

/** The `drafts` of one line, under a heading that edits them all. */
const LineCard = ({ drafts, onChange, ...rowProps }) => {
  const hasDisc = !useIsNarrowLayout(MIN_WIDTH_FOR_DISC);
  const [isEditing, setIsEditing] = useState(false);
  const [{ fields }] = drafts;
  const lineKey = getLineKey(fields);
  const isKnown = useAtomValue(linesAtom).some(({ key }) => key === lineKey);
  const { route } = maxBy(drafts, (draft) => draft.route.distanceM);
  return (
    <Card>
      <ListRow
        title={formatRouteTitle(fields.name)}
        description={joinLabels(
          isKnown ? 'Known line' : 'New line',
          formatCount(drafts.length, 'ride')
        )}
        left={hasDisc && <RouteDisc name={fields.name} serviceType={fields.serviceType} />}
        right={
          <View style={styles.trailing}>
            <RouteThumbnail route={{ ...route, ...fields }} />
            <IconAction
              icon="pencil-outline"
              label={`Edit line ${fields.name}`}
              onPress={() => setIsEditing(true)}
            />
          </View>
        }
      />
      <PagedList
        items={drafts}
        pageSize={PAGE_SIZE}
        renderItem={(draft) => (
          <RideRow
            key={draft.id}
            draft={draft}
            isIndented={hasDisc}
            onChange={onChange}
            {...rowProps}
          />
        )}
      />
      {isEditing && (
        <LineDialog
          drafts={drafts}
          labels={rowProps.labels}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});

export default LineCard;
