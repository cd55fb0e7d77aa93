/** Returns "Jo", "Jo and Sam" or "Jo, Sam and Robin". Hermes has no Intl.ListFormat. */
export function formatList(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
