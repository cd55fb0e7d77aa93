function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/**
 * Returns `findItems(query)` over `items`, which have a `name`. A match contains every word of the
 * query, ignoring case and accents; names that start with the first word come first.
 */
export function createNameSearch(items) {
  const entries = items.map((item) => ({ item, name: normalizeText(item.name) }));
  return function findItems(query) {
    const words = normalizeText(query).trim().split(/\s+/);
    const getRank = ({ name }) => (name.startsWith(words[0]) ? 0 : 1);
    return entries
      .filter(({ name }) => words.every((word) => name.includes(word)))
      .sort((a, b) => getRank(a) - getRank(b))
      .map(({ item }) => item);
  };
}
