function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}

/**
 * Indexes `items` once and returns a function that selects those whose text
 * contains every word of `query`, ignoring case, accents, apostrophes and word order.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map(item => ({
    item,
    text: normalizeText(getText(item)),
  }));
  return query => {
    const words = normalizeText(query).split(/\s+/);
    return entries
      .filter(({text}) => words.every(word => text.includes(word)))
      .map(({item}) => item);
  };
}
