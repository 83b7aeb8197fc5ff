import { AppError } from '../AppError.js';

/**
 * Converts `draft`, the text of each touched form field, to { changes, errors }: what
 * `parseField(field, text)` returns for the valid fields, and the AppError of each invalid one.
 */
export function parseDraft(draft, parseField) {
  const changes = {};
  const errors = {};
  for (const [field, text] of Object.entries(draft)) {
    try {
      Object.assign(changes, parseField(field, text));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      errors[field] = error;
    }
  }
  return { changes, errors };
}
