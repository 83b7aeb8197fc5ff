import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { getLineKey } from '../../../../core/network/lineKey.js';
import { describeEditError } from '../../../../core/route/describeEditError.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { linesAtom } from '../../../state/networkAtoms.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import Notice from '../../common/Notice.js';
import TextField from '../../common/TextField.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useServices } from '../../hooks/useServices.js';

const RenameLineDialog = ({ line, onClose }) => {
  const { renameLine } = useServices().transitNetwork;
  const { announceEdit } = useEditFeedback();
  const [name, setName] = useState(line.name);
  const { errors } = validateRouteFields({ ...line.runs[0].route, name });
  const key = getLineKey({ ...line, name });
  const otherLine = useAtomValue(linesAtom).find((other) => other.key === key && other !== line);
  const saving = useAsyncAction(async () => {
    if (errors.name) return;
    announceEdit(await renameLine(line.id, name));
    onClose();
  });
  return (
    <ConfirmDialog
      title="Rename line"
      message={`This renames its ${formatCount(line.runs.length, 'run')} too.`}
      confirmLabel={otherLine ? 'Join lines' : 'Rename'}
      disabled={Boolean(errors.name) || saving.isRunning}
      onConfirm={saving.runAction}
      onCancel={onClose}>
      <TextField
        label="Line name"
        placeholder="Line number and name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={name}
        error={errors.name}
        onChangeText={setName}
        onSubmitEditing={saving.runAction}
      />
      {otherLine && (
        <Notice
          tone="info"
          icon="call-merge"
          message={`Another line is called ${otherLine.name}. The two will become one.`}
        />
      )}
      {saving.error && <Notice message={describeEditError(saving.error)} />}
    </ConfirmDialog>
  );
};

export default RenameLineDialog;
