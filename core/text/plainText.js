export const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

/** Returns at most `maxLength` code units of `text`, without splitting a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
