import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/theme.js';
import ActionButton from '../../common/ActionButton.js';

const SelectionActions = ({ routes, onDelete }) => {
  const navigation = useNavigation();
  const isEmpty = routes.length === 0;
  return (
    <View style={styles.row}>
      <ActionButton
        fill
        variant="destructive"
        icon="delete-outline"
        label="Delete"
        disabled={isEmpty}
        onPress={() => onDelete(routes)}
      />
      <ActionButton
        fill
        icon="share-variant"
        label="Export"
        disabled={isEmpty}
        onPress={() => navigation.navigate('Export', { routeIds: routes.map((route) => route.id) })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});

export default SelectionActions;
