export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
};

export const indexById = rows => new Map(rows.map(row => [row.id, row]));

export const sumValues = values =>
  [...values].reduce((total, value) => total + value, 0);

/**
 * Compares two named maps, such as `{bank: …, ledger: …}`, and describes each key whose values differ.
 * A value is compared by its JSON.
 */
const findDifferences = sources => {
  const [[leftName, left], [rightName, right]] = Object.entries(sources);
  const formatValue = (map, key) => JSON.stringify(map.get(key)) ?? 'nothing';
  return [...new Set([...left.keys(), ...right.keys()])]
    .filter(key => formatValue(left, key) !== formatValue(right, key))
    .map(
      key =>
        `${key}: ${leftName} ${formatValue(left, key)}, ${rightName} ${formatValue(right, key)}`,
    );
};

/** The result of a check that two named maps are equal. */
export const compareMaps = sources => ({
  checkedCount: Math.max(...Object.values(sources).map(map => map.size)),
  violations: findDifferences(sources),
});

/** The result of a check in which `describeViolation` returns a falsy value for a correct item. */
export const checkEach = (items, describeViolation) => {
  const descriptions = Array.from(items, describeViolation);
  return {
    checkedCount: descriptions.length,
    violations: descriptions.filter(Boolean),
  };
};
