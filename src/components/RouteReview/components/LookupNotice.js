import Notice from '../../common/Notice.js';

const MESSAGES = {
  DISABLED: 'To check the suggestions against the map, turn on Look up stop names in Settings.',
  OFFLINE: 'Go online to check the suggestions against the map.',
  FAILED: 'The suggestions could not be checked against the map. Open them again to retry.',
};

/** Says why suggestions lack their streets and mapped evidence. `status` is from useSuggestions. */
const LookupNotice = ({ status, style }) =>
  status in MESSAGES && (
    <Notice tone="info" icon="cloud-off-outline" message={MESSAGES[status]} style={style} />
  );

export default LookupNotice;
