import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import DeleteUnderlay from './DeleteUnderlay.js';
import SelectionMark from './SelectionMark.js';
import { radii, spacing } from '../../../styles/theme.js';
import RouteSummary from '../../common/RouteSummary.js';
import Section from '../../common/Section.js';
import StatusBadge from '../../common/StatusBadge.js';
import Touchable from '../../common/Touchable.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import SnapBadge from '../../status/SnapBadge.js';
import SyncBadge from '../../status/SyncBadge.js';
import UploadBadge from '../../status/UploadBadge.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/**
 * One finished route. `stopName` is the stop that a search matched. `isSelected` is undefined outside
 * selection mode.
 */
const RouteRow = ({ route, stopName, heading, isSelected, onToggle, onDelete }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  // A drag with a mouse also ends in a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const isSelecting = isSelected !== undefined;
  const toggleRoute = () => onToggle(route.id);
  const openRoute = () => navigation.navigate('RouteReview', { routeId: route.id });
  const ignoreWhileSwiping = (handler) => () => isSwiping || handler();
  return (
    <View>
      {heading && (
        <View style={styles.heading}>
          <Section title={heading} />
        </View>
      )}
      <Swipeable
        enabled={!isSelecting}
        overshootRight={false}
        containerStyle={styles.card}
        childrenContainerStyle={styles.surface}
        renderRightActions={(progress) => <DeleteUnderlay progress={progress} />}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableWillOpen={() => onDelete([route])}
        onSwipeableOpen={(_, swipeable) => {
          setIsSwiping(false);
          swipeable.close();
        }}>
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete([route])}
          onPress={ignoreWhileSwiping(isSelecting ? toggleRoute : openRoute)}
          onLongPress={ignoreWhileSwiping(toggleRoute)}
          testID="route-row">
          <RouteSummary
            route={route}
            leading={isSelecting ? <SelectionMark isSelected={isSelected} /> : null}>
            {stopName && <StatusBadge tone="info" icon="bus-stop" label={`Calls at ${stopName}`} />}
            <SyncBadge route={route} />
            <UploadBadge route={route} />
            <SnapBadge route={route} />
          </RouteSummary>
        </Touchable>
      </Swipeable>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  heading: { marginTop: spacing.xs, marginBottom: spacing.sm },
  card: { marginBottom: spacing.sm, borderRadius: radii.lg },
  surface: { backgroundColor: colors.surface },
}));

export default memo(RouteRow);
