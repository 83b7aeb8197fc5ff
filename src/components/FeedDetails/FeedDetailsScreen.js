import { isEqual } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import ServiceDayChoice from './components/ServiceDayChoice.js';
import { createFeedFields, validateFeedFields } from '../../../core/formats/gtfs/feedDetails.js';
import { settingsAtom } from '../../state/atoms.js';
import ActionButton from '../common/ActionButton.js';
import Page from '../common/Page.js';
import SecondaryText from '../common/SecondaryText.js';
import Section from '../common/Section.js';
import TextField from '../common/TextField.js';
import UnsavedChangesGuard from '../common/UnsavedChangesGuard.js';
import { useServices } from '../hooks/useServices.js';

const FeedDetailsScreen = ({ navigation }) => {
  const { exporter, settings, snackbar } = useServices();
  const { feedDetails } = useAtomValue(settingsAtom);
  const [initialFields] = useState(() => createFeedFields(feedDetails, exporter.getToday()));
  const [fields, setFields] = useState(initialFields);
  const [status, setStatus] = useState('EDITING');
  const { values, errors } = validateFeedFields(fields);

  useEffect(() => {
    if (status === 'SAVED') navigation.goBack();
  }, [status, navigation]);

  const handleSave = () =>
    snackbar.runWithRetry(async () => {
      if (values) await settings.updateSettings({ feedDetails: values });
      setStatus(values ? 'SAVED' : 'REJECTED');
    });
  const getFieldProps = (name, changeEvent = 'onChangeText') => ({
    value: fields[name],
    error: status === 'REJECTED' ? errors[name] : undefined,
    [changeEvent]: (value) => setFields({ ...fields, [name]: value }),
  });

  return (
    <Page
      title="Agency and service"
      footer={<ActionButton fill label="Save" onPress={handleSave} />}>
      <SecondaryText>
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
      <UnsavedChangesGuard hasChanges={status !== 'SAVED' && !isEqual(fields, initialFields)} />
    </Page>
  );
};

export default FeedDetailsScreen;
