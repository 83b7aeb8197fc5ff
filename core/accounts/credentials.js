import * as v from 'valibot';

import { validateFields } from '../validateFields.js';
import { linkCodeSchema } from './linkCode.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 4096;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export const emailSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s\u200B-\u200F]/g, '').toLowerCase()),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE)
);

const createPasswordSchema = (minLength, message) =>
  v.pipe(
    v.string(),
    v.minLength(minLength, message),
    v.maxLength(MAX_PASSWORD_LENGTH, 'That password is too long.')
  );

const SCHEMAS = {
  PASSWORD: v.object({
    email: emailSchema,
    password: createPasswordSchema(1, 'Enter your password.'),
  }),
  NEW_ACCOUNT: v.object({
    email: emailSchema,
    password: createPasswordSchema(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`
    ),
  }),
  LINK_CODE: v.object({ code: linkCodeSchema }),
  PASSWORD_RESET: v.object({ email: emailSchema }),
};

/**
 * Validates `fields` for `mode`, a key of SCHEMAS.
 * Returns { values, errors }: the normalized fields (null if invalid) and a message per field.
 */
export function validateCredentials(mode, fields) {
  return validateFields(SCHEMAS[mode], fields, { abortPipeEarly: true });
}
