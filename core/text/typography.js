/** Joins the non-empty `facts` with middle dots. The result wraps only after a dot. */
export function joinFacts(...facts) {
  return facts
    .filter(Boolean)
    .join(' · ')
    .replace(/(?<!·) /g, '\u00A0');
}

/** Keeps a right-to-left `name` from reordering the text around it. */
export const isolateDirection = (name) => `\u2068${name}\u2069`;
