import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';

import DifferenceCard from './DifferenceCard.js';
import PickAllCard from './PickAllCard.js';
import { describeEditError } from '../../../../core/route/describeEditError.js';
import {
  areComparable,
  compareVersions,
  listSameRenames,
} from '../../../../core/sync/compareVersions.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { isolateDirection } from '../../../../core/text/typography.js';
import { routesByIdAtom } from '../../../state/selectors.js';
import ActionButton from '../../common/ActionButton.js';
import Notice from '../../common/Notice.js';
import Page from '../../common/Page.js';
import PagedList from '../../common/PagedList.js';
import SecondaryText from '../../common/SecondaryText.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useServices } from '../../hooks/useServices.js';

const MIN_PICK_ALL_COUNT = 6;
const ERROR_MESSAGES = {
  STOP_LIMIT_REACHED: 'That is too many stops for one route. Leave some out, or keep both.',
};

function getInstruction(isComparable, differenceCount) {
  if (!isComparable) {
    return 'The other version has not arrived yet. Let this device sync to compare them.';
  }
  return differenceCount > 0
    ? 'Pick what to keep. Every other change is already in the route.'
    : 'The versions now match. Combine them to remove the copy.';
}

const VersionsForm = ({ original, copy }) => {
  const navigation = useNavigation();
  const { snackbar, sync } = useServices();
  const isComparable = areComparable({ original, copy });
  const differences = useMemo(
    () => (isComparable ? compareVersions({ original, copy }) : []),
    [isComparable, original, copy]
  );
  const sameRenameCount = listSameRenames({ original, copy }, useAtomValue(routesByIdAtom)).length;
  const { announceEdit } = useEditFeedback();
  const [choices, setChoices] = useState({});
  const resolution = useAsyncAction((resolveConflict) =>
    resolveConflict().catch((error) => {
      snackbar.showMessage(describeEditError(error, ERROR_MESSAGES));
      throw error;
    })
  );

  async function keepBoth() {
    await sync.keepConflictCopy(copy.id);
    navigation.goBack();
    snackbar.showMessage('Both versions are kept as separate routes');
  }

  async function combineVersions() {
    const edit = await sync.combineConflictCopy(copy.id, choices, { original, copy });
    navigation.popTo('RouteReview', { routeId: original.id });
    announceEdit(edit);
  }

  const pickAll = (choice) =>
    setChoices(Object.fromEntries(differences.map(({ path }) => [path, choice])));
  const instruction = getInstruction(isComparable, differences.length);
  return (
    <Page
      title="Compare versions"
      footer={
        <>
          <ActionButton
            fill
            variant="secondary"
            label="Keep both"
            onPress={() => resolution.runAction(keepBoth)}
          />
          <ActionButton
            fill
            label="Combine"
            disabled={!isComparable}
            onPress={() => resolution.runAction(combineVersions)}
          />
        </>
      }>
      <SecondaryText variant="bodyLarge">{`${isolateDirection(original.name)} was changed on two devices. ${instruction}`}</SecondaryText>
      {sameRenameCount > 0 && (
        <Notice
          tone="info"
          icon="call-merge"
          message={`Combine also gives the name you pick to ${formatCount(sameRenameCount, 'other run')} with the same conflict.`}
        />
      )}
      {differences.length >= MIN_PICK_ALL_COUNT && (
        <PickAllCard differenceCount={differences.length} onPick={pickAll} />
      )}
      <PagedList
        items={differences}
        renderItem={(difference) => (
          <DifferenceCard
            key={difference.path}
            difference={difference}
            utcOffsetMinutes={original.utcOffsetMinutes}
            choice={choices[difference.path] ?? difference.defaultChoice}
            onChoose={(choice) => setChoices({ ...choices, [difference.path]: choice })}
          />
        )}
      />
    </Page>
  );
};

export default VersionsForm;
