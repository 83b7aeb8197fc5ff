import { StyleSheet, View } from 'react-native';

import { describeOmissions } from '../../../../core/formats/import/describeOmissions.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import SecondaryText from '../../common/SecondaryText.js';
import TextButton from '../../common/TextButton.js';

const PreviewHeader = ({
  preview: { drafts, fileName, omissionCounts },
  isAllSelected,
  onSelectAll,
}) => {
  const omissionLines = describeOmissions(omissionCounts).map((text) => `• ${text}`);
  return (
    <>
      <View style={styles.row}>
        <SecondaryText style={styles.summary}>
          {formatCount(drafts.length, 'ride')} found in {fileName}
        </SecondaryText>
        {drafts.length > 1 && (
          <TextButton
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => onSelectAll(!isAllSelected)}
          />
        )}
      </View>
      {omissionLines.length > 0 && (
        <Notice tone="warning" title="Left out" message={omissionLines.join('\n')} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, marginHorizontal: spacing.xs },
});

export default PreviewHeader;
