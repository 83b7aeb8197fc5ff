import { useEditFeedback } from '../hooks/useEditFeedback.js';
import { useServices } from '../hooks/useServices.js';

/** Returns editNetwork(({ someEdit }) => someEdit()), which reports the edit and offers Undo. */
export function useNetworkEdit() {
  const { transitNetwork } = useServices();
  const { runEdit } = useEditFeedback();
  return (applyEdit) => runEdit(() => applyEdit(transitNetwork));
}
