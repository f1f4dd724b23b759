// A path is a list of keys into an interface file, such as ["controls", 3, "send", 0, "address"].

export const getIn = (value, path) => path.reduce((inner, key) => inner?.[key], value);

/** A changed copy that shares all the rest. Setting `undefined` removes the key or the list item. */
export function setIn(value, [key, ...rest], next) {
  if (key === undefined) return next;
  const inner = setIn(value?.[key], rest, next);
  if (typeof key === "number") {
    return (value ?? []).toSpliced(key, 1, ...(inner === undefined ? [] : [inner]));
  }
  const copy = { ...value, [key]: inner };
  if (inner === undefined) delete copy[key];
  return copy;
}

export const samePath = (a, b) =>
  a.length === b.length && a.every((key, depth) => key === b[depth]);
