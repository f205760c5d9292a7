/** Returns `map`'s value for `key`, inserting the result of `createValue` first if there is none. */
export const getOrCreate = <Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value => {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
};
