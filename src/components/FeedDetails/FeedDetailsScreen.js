import { pick } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { createFeedFields, validateFeedFields } from '../../../core/formats/gtfs/feedDetails.js';
import { formatDate } from '../../../core/formats/gtfs/parseDate.js';
import { AGENCY_ID } from '../../../core/records/networkRecords.js';
import { formatServiceDays } from '../../../core/records/serviceDays.js';
import { agencyAtom } from '../../state/selectors.js';
import FieldConflictNotice from '../common/FieldConflictNotice.js';
import FormPage from '../common/FormPage.js';
import SecondaryText from '../common/SecondaryText.js';
import Section from '../common/Section.js';
import ServiceDayChoice from '../common/ServiceDayChoice.js';
import TextField from '../common/TextField.js';
import { useCanEdit } from '../hooks/useCanEdit.js';
import { useFormDraft } from '../hooks/useFormDraft.js';
import { useServices } from '../hooks/useServices.js';

const FIELD_LABELS = {
  agencyName: 'Agency name',
  agencyUrl: 'Web address',
  serviceDays: 'Weekday runs operate on',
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
  const { values, errors } = validateFeedFields(draft.values);
  const seenRecord = agency ?? records.getRecord('AGENCY', AGENCY_ID);
  const isEditable = useCanEdit()(seenRecord);

  async function saveChanges() {
    // The first save also stores the proposed days and dates.
    const changes = agency ? pick(values, Object.keys(draft.changes)) : values;
    const update = (record) => ({ ...record, ...changes });
    await history.applyEdit({ type: 'UPDATE_AGENCY' }, [
      { type: 'AGENCY', id: AGENCY_ID, update, seenRecord },
    ]);
  }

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
    <FormPage
      title="Agency and service"
      draft={draft}
      errors={errors}
      labels={FIELD_LABELS}
      formatValue={formatFieldValue}
      isEditable={isEditable}
      isSubmitted={isSubmitted}
      onSubmit={() => setIsSubmitted(true)}
      onSave={saveChanges}>
      <SecondaryText variant="bodyLarge">
        A GTFS feed says who runs the buses and on which days. A run recorded on a Saturday or
        Sunday operates on that day. Stoptrace remembers this for your next feed.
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
    </FormPage>
  );
};

export default FeedDetailsScreen;
