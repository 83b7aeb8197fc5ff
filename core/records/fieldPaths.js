// A path names one value that merges on its own: a group ("name", "service"), a map's key or a
// set's element ("headsigns/<key>"), the presence of an item ("stops/<id>") or one of its groups
// ("stops/<id>/notes"). A record's constant fields share the path "constants".
import { difference, isEqual, pick, sortBy, union } from 'es-toolkit';

const CONSTANTS_PATH = 'constants';

function getFieldValue({ fields }, object, name) {
  return fields[name].isComputed?.(object) ? null : object[name];
}

/** Returns the authored value of a group: that of its only field, or an object of its fields. */
function getGroupValue(declaration, object, group) {
  const names = declaration.authoredGroups[group];
  if (names.length === 1) return getFieldValue(declaration, object, names[0]);
  return Object.fromEntries(names.map((name) => [name, getFieldValue(declaration, object, name)]));
}

/** Returns the authored fields of `object` in declaration order. List items keep their ids. */
export function getAuthoredValues(declaration, object) {
  const getValue = ({ name, kind, itemFields }) =>
    kind === 'LIST'
      ? object[name].map((item) => ({ id: item.id, ...getAuthoredValues(itemFields, item) }))
      : getFieldValue(declaration, object, name);
  const fields = Object.values(declaration.fields).filter(
    ({ fieldClass }) => fieldClass === 'authored'
  );
  return Object.fromEntries(fields.map((field) => [field.name, getValue(field)]));
}

/** Returns { field, key }: the group or collection of `path`, and what follows it or null. */
export function parsePath(path) {
  const [field] = path.split('/', 1);
  return { field, key: field === path ? null : path.slice(field.length + 1) };
}

/** Returns the presence path of the list item that `path` belongs to, or null. */
export function getItemPath(declaration, path) {
  const [field, itemId] = path.split('/', 2);
  return declaration.fields[field]?.kind === 'LIST' ? `${field}/${itemId}` : null;
}

/** Returns a Map from each path of `record` to its value, which is true for a presence. */
export function flattenFields(declaration, record) {
  const values = new Map([[CONSTANTS_PATH, pick(record, declaration.constantFields)]]);
  function addGroups(groupDeclaration, object, prefix) {
    for (const group of Object.keys(groupDeclaration.authoredGroups)) {
      values.set(prefix + group, getGroupValue(groupDeclaration, object, group));
    }
  }
  addGroups(declaration, record, '');
  for (const { name, kind, itemFields } of declaration.collections) {
    if (kind === 'MAP') {
      for (const [key, value] of Object.entries(record[name])) values.set(`${name}/${key}`, value);
      continue;
    }
    for (const item of record[name]) {
      values.set(`${name}/${kind === 'LIST' ? item.id : item}`, true);
      if (kind === 'LIST') addGroups(itemFields, item, `${name}/${item.id}/`);
    }
  }
  return values;
}

/** Omits what `record` shares with `otherRecord` by identity, which an edit leaves most of. */
function omitSharedItems({ collections }, record, otherRecord) {
  const result = { ...record };
  for (const { name, kind, default: emptyValue } of collections) {
    if (record[name] === otherRecord[name]) result[name] = emptyValue;
    else if (kind !== 'MAP') result[name] = difference(record[name], otherRecord[name]);
  }
  return result;
}

/** Returns { path, previousValue, value } for each path that differs. Absent is undefined. */
export function diffFields(declaration, previousRecord, record) {
  const flattenChanges = (first, second) =>
    flattenFields(declaration, omitSharedItems(declaration, first, second));
  const previousValues = flattenChanges(previousRecord, record);
  const values = flattenChanges(record, previousRecord);
  return union([...previousValues.keys()], [...values.keys()])
    .map((path) => ({ path, previousValue: previousValues.get(path), value: values.get(path) }))
    .filter(({ previousValue, value }) => !isEqual(previousValue, value));
}

function pickGroups({ authoredGroups }, getSource) {
  const groups = Object.entries(authoredGroups);
  return Object.assign({}, ...groups.map(([group, names]) => pick(getSource(group), names)));
}

/** Returns `ids`, with each further id of `otherIds` inserted after its predecessor there. */
function interleaveIds(ids, otherIds) {
  const knownIds = new Set(ids);
  const result = [...ids];
  otherIds.forEach((id, index) => {
    if (!knownIds.has(id)) result.splice(result.indexOf(otherIds[index - 1]) + 1, 0, id);
  });
  return result;
}

const COLLECTION_COMBINERS = {
  SET({ name }, sources, getSource) {
    const sets = new Map(sources.map((source) => [source, new Set(source[name])]));
    return union(...sources.map((source) => source[name])).filter((element) =>
      sets.get(getSource(`${name}/${element}`)).has(element)
    );
  },

  MAP: ({ name }, sources, getSource) =>
    Object.fromEntries(
      sources.flatMap((source) =>
        Object.entries(source[name]).filter(([key]) => getSource(`${name}/${key}`) === source)
      )
    ),

  LIST({ name, itemFields, sortField }, sources, getSource) {
    const itemMaps = new Map(
      sources.map((source) => [source, new Map(source[name].map((item) => [item.id, item]))])
    );
    const itemIds = interleaveIds(...sources.map((source) => [...itemMaps.get(source).keys()]));
    const items = itemIds.flatMap((id) => {
      const getItem = (suffix) => itemMaps.get(getSource(`${name}/${id}${suffix}`)).get(id);
      const item = getItem('');
      return item ? [{ ...item, ...pickGroups(itemFields, (group) => getItem(`/${group}`)) }] : [];
    });
    return sortBy(items, [sortField]);
  },
};

/** Returns the constant and authored fields, each path from the one of two `sources` it maps to. */
export function combineFields(declaration, sources, getSource) {
  const collections = declaration.collections.map((field) => [
    field.name,
    COLLECTION_COMBINERS[field.kind](field, sources, getSource),
  ]);
  return {
    ...pick(getSource(CONSTANTS_PATH), declaration.constantFields),
    ...pickGroups(declaration, getSource),
    ...Object.fromEntries(collections),
  };
}
