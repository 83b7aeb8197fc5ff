import { CommonActions } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import BackgroundDisclosureDialog from './components/BackgroundDisclosureDialog.js';
import GpsReadiness from './components/GpsReadiness.js';
import RecentNames from './components/RecentNames.js';
import ResolutionField from './components/ResolutionField.js';
import StartFooter from './components/StartFooter.js';
import { useRecordingStart } from './useRecordingStart.js';
import { validateRouteFields } from '../../../core/route/routeFields.js';
import { settingsAtom } from '../../state/atoms.js';
import LocationAccessDialog from '../LocationAccess/LocationAccessDialog.js';
import Page from '../common/Page.js';
import RouteFieldsForm from '../common/RouteFieldsForm.js';
import UnsavedChangesGuard from '../common/UnsavedChangesGuard.js';
import BatterySettingCard from './components/BatterySettingCard.js';
import ItineraryCard from './components/ItineraryCard.js';
import Card from '../common/Card.js';
import SwitchRow from '../common/SwitchRow.js';
import { useSetting } from '../hooks/useSetting.js';

const EMPTY_FIELDS = { name: '', serviceType: 'REGULAR', direction: null, session: null };

const RecordingSetupScreen = ({ navigation, route: { params } }) => {
  const { defaultResolution } = useAtomValue(settingsAtom);
  const counting = useSetting('countsPassengers');
  const itinerary = params?.itinerary;
  const initialFields = {
    ...EMPTY_FIELDS,
    resolution: defaultResolution,
    ...params?.initialFields,
  };
  const [fields, setFields] = useState(initialFields);
  const start = useRecordingStart();
  const { values, errors } = validateRouteFields(fields);
  // A field that is not filled in yet is prompted for above Start, not marked as wrong.
  const nameError = fields.name === '' ? undefined : errors.name;

  useEffect(() => {
    if (!start.hasStarted) return;
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({ index: 1, routes: [routes[0], { name: 'LiveRecording' }] })
    );
  }, [start.hasStarted, navigation]);

  return (
    <Page
      title={itinerary ? 'Ride again' : 'New route'}
      footer={
        <StartFooter
          prompt={nameError ? null : Object.values(errors)[0]}
          error={start.error}
          isValid={values !== null}
          isStarting={start.isRunning || start.hasStarted}
          onStart={() => start.runAction({ ...values, resolution: fields.resolution }, itinerary)}
        />
      }>
      <BatterySettingCard />
      {itinerary ? (
        <ItineraryCard itinerary={itinerary} />
      ) : (
        <RouteFieldsForm fields={fields} errors={{ name: nameError }} onChange={setFields}>
          <RecentNames onSelect={(name) => setFields({ ...fields, name })} />
        </RouteFieldsForm>
      )}
      <ResolutionField
        value={fields.resolution}
        onChange={(resolution) => setFields({ ...fields, resolution })}
      />
      <GpsReadiness />
      <Card>
        <SwitchRow
          icon="account-multiple-outline"
          title="Count passengers"
          description="Shows Got on and Got off beside Add Stop."
          {...counting}
        />
      </Card>
      {start.accessProblem && (
        <LocationAccessDialog problem={start.accessProblem} onClose={start.dismissAccessProblem} />
      )}
      {start.answerDisclosure && <BackgroundDisclosureDialog onAnswer={start.answerDisclosure} />}
      <UnsavedChangesGuard hasChanges={!start.hasStarted && fields.name !== initialFields.name} />
    </Page>
  );
};

export default RecordingSetupScreen;
