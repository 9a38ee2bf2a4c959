import { createFixedHeightElement } from './elements';
import { html } from './html';
import { paginateSections, type Section } from './pagination';

const WIDTH = 600;
const PAGE_HEIGHT = 1000;

function createSection(name: string, blockHeights: number[]): Section {
  return {
    heading: createFixedHeightElement(html`[${name}]`, 30),
    blocks: blockHeights.map((height, index) =>
      createFixedHeightElement(html`[${name}${index}]`, height),
    ),
  };
}

function listPageContents(sections: Section[]): string[] {
  return paginateSections(sections, WIDTH, PAGE_HEIGHT).map((page) =>
    [
      ...page(WIDTH)
        .markup.toString()
        .matchAll(/\[(\w+)\]/g),
    ]
      .map(([, name]) => name)
      .join(' '),
  );
}

test('moves a heading to the page of its first block', () => {
  expect(listPageContents([createSection('a', [880]), createSection('b', [500])])).toEqual([
    'a a0',
    'b b0',
  ]);
});

test('repeats the heading where a section continues', () => {
  expect(listPageContents([createSection('a', [450, 450, 450, 450])])).toEqual([
    'a a0 a1',
    'a a2 a3',
  ]);
});

test('leaves out a section without blocks', () => {
  expect(listPageContents([createSection('a', []), createSection('b', [500])])).toEqual(['b b0']);
});

test('does not leave one row alone on the last page', () => {
  const pages = paginateSections([createSection('a', Array(20).fill(50))], WIDTH, PAGE_HEIGHT);
  const heights = pages.map((page) => page(WIDTH).height);
  expect(heights).toHaveLength(2);
  expect(Math.min(...heights)).toBeGreaterThan(PAGE_HEIGHT / 3);
});

test('keeps a block that is taller than a page', () => {
  expect(listPageContents([createSection('a', [600, 1200, 600])])).toEqual([
    'a a0',
    'a a1',
    'a a2',
  ]);
});
