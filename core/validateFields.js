import * as v from 'valibot';

/** Returns { values, errors }: the output of `schema` (null if invalid) and a message per field. */
export function validateFields(schema, fields, config) {
  const { success, output, issues = [] } = v.safeParse(schema, fields, config);
  return {
    values: success ? output : null,
    errors: Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message])),
  };
}
