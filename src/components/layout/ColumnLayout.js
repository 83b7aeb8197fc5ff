import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { sizes } from '../../styles/theme.js';

/** A tab without a map: `topBar` above `children`, in one centred column. */
const ColumnLayout = ({ topBar, children }) => (
  <SafeAreaView style={styles.screen}>
    <View style={styles.column}>
      {topBar}
      {children}
    </View>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});

export default ColumnLayout;
