import { useAtomValue } from 'jotai';

import LinkedPage from './components/LinkedPage.js';
import UnlinkedPage from './components/UnlinkedPage.js';
import { timetableLinkAtom } from '../../state/accountAtoms.js';

const TITLE = 'Timetable account';

const AccountLinkScreen = () => {
  const link = useAtomValue(timetableLinkAtom);
  return link ? <LinkedPage title={TITLE} link={link} /> : <UnlinkedPage title={TITLE} />;
};

export default AccountLinkScreen;
