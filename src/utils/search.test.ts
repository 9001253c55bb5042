import {createSearch} from './search';

const names = ['Zoë O’Neill', 'Photo Op: Mara Quill', 'VIP (2 days)'];
const searchNames = createSearch(names, name => name);

it.each([
  ['case and surrounding spaces', '  MARA ', 'Photo Op: Mara Quill'],
  ['word order', 'quill photo', 'Photo Op: Mara Quill'],
  ['accents', 'zoe', 'Zoë O’Neill'],
  ['the kind of apostrophe', "o'neill", 'Zoë O’Neill'],
  ['regular expression syntax', '(2', 'VIP (2 days)'],
])('ignores %s', (_name, query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

it('returns everything for an empty query', () => {
  expect(searchNames('')).toEqual(names);
});
