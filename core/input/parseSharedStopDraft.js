import { parseCoordinates } from './parseCoordinates.js';
import { parseDraft } from './parseDraft.js';
import { sharedStopChangesSchema } from '../network/stopEdits.js';
import { parseStopChanges } from '../route/stopFields.js';

const FIELD_PARSERS = {
  name: (text) => ({ manualName: text }),
  // An empty position restores the measured one.
  position: (text) => ({ manualPosition: text.trim() === '' ? null : parseCoordinates(text) }),
  code: (text) => ({ code: text }),
  notes: (text) => ({ notes: text }),
};

/** Returns parseDraft's result for a shared stop. */
export const parseSharedStopDraft = (draft) =>
  parseDraft(draft, (field, text) =>
    parseStopChanges(FIELD_PARSERS[field](text), sharedStopChangesSchema)
  );
