import { partition } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import LookupNotice from './LookupNotice.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { spacing } from '../../../styles/theme.js';
import ListRow from '../../common/ListRow.js';
import TextButton from '../../common/TextButton.js';

/** The rows of Tidy up that add or dismiss many suggestions. `onAdd` and `onDismiss` take a list. */
const SuggestionActions = ({ suggestions, lookupStatus, onAdd, onDismiss }) => {
  if (lookupStatus === 'LOADING') {
    const title = formatCount(suggestions.length, 'suggested stop');
    return <ListRow title={title} description="Checking them against the map…" />;
  }
  const [likelySuggestions, otherSuggestions] = partition(suggestions, ({ isLikely }) => isLikely);
  return (
    <>
      {likelySuggestions.length > 0 && (
        <ListRow
          title={formatCount(likelySuggestions.length, 'likely stop')}
          description="The bus waited at the start, at a mapped stop or at a stop of other runs."
          actions={<TextButton label="Add all" onPress={() => onAdd(likelySuggestions)} />}
        />
      )}
      {otherSuggestions.length > 0 && (
        <ListRow
          title={formatCount(otherSuggestions.length, 'doubtful stop')}
          description="The bus waited, perhaps at a red light or in a queue."
          actions={
            <>
              <TextButton label="Dismiss all" onPress={() => onDismiss(otherSuggestions)} />
              <TextButton label="Add anyway" onPress={() => onAdd(otherSuggestions)} />
            </>
          }
        />
      )}
      <LookupNotice status={lookupStatus} style={styles.notice} />
    </>
  );
};

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.lg } });

export default SuggestionActions;
