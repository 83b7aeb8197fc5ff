/** Returns `text` with no-break spaces, except after a middle dot. */
export const preventWrapping = (text) => text.replace(/(?<!·) /g, '\u00A0');

/** Joins the non-empty `labels` with middle dots. The result wraps only after a dot. */
export const joinLabels = (...labels) => preventWrapping(labels.filter(Boolean).join(' · '));

/** Keeps a right-to-left `name` from reordering the text around it. */
export const isolateDirection = (name) => `\u2068${name}\u2069`;
