import { isEqual, pick, pickBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { useCloseScreen } from '../hooks/useCloseScreen.js';
import ServiceDayChoice from './components/ServiceDayChoice.js';
import { createFeedFields, validateFeedFields } from '../../../core/formats/gtfs/feedDetails.js';
import { AGENCY_ID } from '../../../core/network/networkRecords.js';
import { describeError } from '../../../core/text/describeError.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { agencyAtom } from '../../state/selectors.js';
import Page from '../common/Page.js';
import ProgressButton from '../common/ProgressButton.js';
import SecondaryText from '../common/SecondaryText.js';
import Section from '../common/Section.js';
import TextField from '../common/TextField.js';
import UnsavedChangesGuard from '../common/UnsavedChangesGuard.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useServices } from '../hooks/useServices.js';

const FeedDetailsScreen = () => {
  const { exporter, records } = useServices();
  const agency = useAtomValue(agencyAtom);
  const [initialAgency] = useState(agency);
  const [initialFields] = useState(() => createFeedFields(agency, exporter.getToday()));
  const [fields, setFields] = useState(initialFields);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { isClosing, closeScreen } = useCloseScreen();
  const { values, errors } = validateFeedFields(fields);

  const save = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!values) return;
    // Another device may have changed the other fields since the form opened.
    const changes = pickBy(values, (value, name) => !isEqual(value, initialAgency?.[name]));
    const period = (changes.startDate ?? changes.endDate) && pick(values, ['startDate', 'endDate']);
    await records.updateRecord('AGENCY', AGENCY_ID, (record) => ({
      ...record,
      ...changes,
      ...period,
    }));
    closeScreen();
  });
  // On a small screen, the invalid field can be out of view.
  const errorSummary =
    isSubmitted &&
    !values &&
    `Correct ${formatCount(Object.keys(errors).length, 'field')} to save.`;
  const getFieldProps = (name, changeEvent = 'onChangeText') => ({
    value: fields[name],
    error: isSubmitted ? errors[name] : undefined,
    [changeEvent]: (value) => setFields({ ...fields, [name]: value }),
  });

  return (
    <Page
      title="Agency and service"
      footer={
        <ProgressButton
          label="Save"
          action={save}
          errorMessage={save.error ? describeError(save.error) : errorSummary}
        />
      }>
      <SecondaryText variant="bodyLarge">
        A GTFS feed says who runs the buses and on which days. Stoptrace remembers this for your
        next feed.
      </SecondaryText>
      <TextField label="Agency name" autoCapitalize="words" {...getFieldProps('agencyName')} />
      <TextField
        label="Web address"
        placeholder="buses.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...getFieldProps('agencyUrl')}
      />
      <ServiceDayChoice {...getFieldProps('serviceDays', 'onChange')} />
      <Section title="Service dates">
        <TextField label="First day" autoCorrect={false} {...getFieldProps('startDate')} />
        <TextField label="Last day" autoCorrect={false} {...getFieldProps('endDate')} />
      </Section>
      <UnsavedChangesGuard hasChanges={!isClosing && !isEqual(fields, initialFields)} />
    </Page>
  );
};

export default FeedDetailsScreen;
