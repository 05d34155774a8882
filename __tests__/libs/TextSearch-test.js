import { filterPages, splitByMatch } from '../../libs/domain/TextSearch';

const PAGES = [
  { title: 'Über Kyoto', url: 'https://travel.example/japan' },
  { title: 'Kyoto weather', url: 'https://weather.example/' }
];

test('requires every word, in the title or the URL, in any case', () => {
  expect(filterPages(PAGES, 'JAPAN über')).toEqual([PAGES[0]]);
});

test('an empty query keeps every record', () => {
  expect(filterPages(PAGES, ' ')).toBe(PAGES);
});

test('marks the longest matching word and keeps the case of the text', () => {
  expect(splitByMatch('Learn C++ (fast)', 'c c++ (f')).toEqual([
    { text: 'Learn ', isMatch: false },
    { text: 'C++', isMatch: true },
    { text: ' ', isMatch: false },
    { text: '(f', isMatch: true },
    { text: 'ast)', isMatch: false }
  ]);
});

test('an empty query marks nothing', () => {
  expect(splitByMatch('Kyoto', '')).toEqual([{ text: 'Kyoto', isMatch: false }]);
});
