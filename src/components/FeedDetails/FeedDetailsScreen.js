import { pick } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { useCloseScreen } from '../hooks/useCloseScreen.js';
import ServiceDayChoice from './components/ServiceDayChoice.js';
import {
  createFeedFields,
  formatServiceDays,
  validateFeedFields,
} from '../../../core/formats/gtfs/feedDetails.js';
import { formatDate } from '../../../core/formats/gtfs/parseDate.js';
import { AGENCY_ID } from '../../../core/network/networkRecords.js';
import { describeEditError } from '../../../core/route/describeEditError.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { agencyAtom } from '../../state/selectors.js';
import FieldConflictNotice from '../common/FieldConflictNotice.js';
import Page from '../common/Page.js';
import ProgressButton from '../common/ProgressButton.js';
import SecondaryText from '../common/SecondaryText.js';
import Section from '../common/Section.js';
import StaleFieldsDialog from '../common/StaleFieldsDialog.js';
import TextField from '../common/TextField.js';
import UnsavedChangesGuard from '../common/UnsavedChangesGuard.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useCanEdit } from '../hooks/useCanEdit.js';
import { useFormDraft } from '../hooks/useFormDraft.js';
import { useServices } from '../hooks/useServices.js';
import ViewOnlyNotice from '../status/ViewOnlyNotice.js';

const FIELD_LABELS = {
  agencyName: 'Agency name',
  agencyUrl: 'Web address',
  serviceDays: 'Service days',
  startDate: 'First day',
  endDate: 'Last day',
};

const formatFieldValue = (value, field) =>
  field === 'serviceDays' ? formatServiceDays(value) : value;
const formatPeriod = ({ startDate, endDate }) =>
  `${formatDate(startDate)} to ${formatDate(endDate)}`;

const FeedDetailsScreen = () => {
  const { exporter, history, records } = useServices();
  const agency = useAtomValue(agencyAtom);
  const draft = useFormDraft(createFeedFields(agency, exporter.getToday()));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { isClosing, closeScreen } = useCloseScreen();
  const { values, errors } = validateFeedFields(draft.values);
  const seenRecord = agency ?? records.getRecord('AGENCY', AGENCY_ID);
  const isEditable = useCanEdit()(seenRecord);

  const save = useAsyncAction(async () => {
    // The first save also stores the proposed days and dates.
    const changes = agency ? pick(values, Object.keys(draft.changes)) : values;
    const update = (record) => ({ ...record, ...changes });
    await history.applyEdit({ type: 'UPDATE_AGENCY' }, [
      { type: 'AGENCY', id: AGENCY_ID, update, seenRecord },
    ]);
    closeScreen();
  });

  function submitForm() {
    setIsSubmitted(true);
    if (values) draft.confirmSave(save.run);
  }

  // On a small screen, the invalid field can be out of view.
  const errorSummary =
    isSubmitted &&
    !values &&
    `Correct ${formatCount(Object.keys(errors).length, 'field')} to save.`;
  const getFieldProps = (name, changeEvent = 'onChangeText') => ({
    label: FIELD_LABELS[name],
    value: draft.values[name],
    error: isSubmitted ? errors[name] : undefined,
    [changeEvent]: (value) => draft.setValue(name, value),
  });
  const renderConflicts = (path, formatValue) => (
    <FieldConflictNotice records={[seenRecord]} path={path} formatValue={formatValue} />
  );

  return (
    <Page
      title="Agency and service"
      footer={
        <ProgressButton
          label="Save"
          disabled={!isEditable}
          action={{ ...save, run: submitForm }}
          errorMessage={save.error ? describeEditError(save.error) : errorSummary}
        />
      }>
      {!isEditable && <ViewOnlyNotice />}
      <SecondaryText variant="bodyLarge">
        A GTFS feed says who runs the buses and on which days. Stoptrace remembers this for your
        next feed.
      </SecondaryText>
      <TextField autoCapitalize="words" {...getFieldProps('agencyName')} />
      {renderConflicts('agencyName')}
      <TextField
        placeholder="buses.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...getFieldProps('agencyUrl')}
      />
      {renderConflicts('agencyUrl')}
      <ServiceDayChoice {...getFieldProps('serviceDays', 'onChange')} />
      {renderConflicts('serviceDays', formatServiceDays)}
      <Section title="Service dates">
        <TextField autoCorrect={false} {...getFieldProps('startDate')} />
        <TextField autoCorrect={false} {...getFieldProps('endDate')} />
        {renderConflicts('period', formatPeriod)}
      </Section>
      <StaleFieldsDialog draft={draft} labels={FIELD_LABELS} formatValue={formatFieldValue} />
      <UnsavedChangesGuard hasChanges={!isClosing && draft.hasChanges} />
    </Page>
  );
};

export default FeedDetailsScreen;
