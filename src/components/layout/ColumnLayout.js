import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { sizes } from '../../styles/theme.js';
import MessageArea from '../common/MessageArea.js';

/** A tab without a map: `topBar`, `children` and `footer` in one centred column. */
const ColumnLayout = ({ topBar, footer, children }) => (
  <SafeAreaView style={styles.screen}>
    <View style={styles.column}>
      {topBar}
      {children}
      <MessageArea />
      {footer}
    </View>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});

export default ColumnLayout;
