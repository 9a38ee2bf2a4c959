import { expect, test } from '@playwright/test';

import { auditLayout } from './support/layoutAudit';

const TEXT_STYLE = 'font: 16px sans-serif; overflow-wrap: break-word';
const ELLIPSIS_STYLE = 'white-space: nowrap; overflow: hidden; text-overflow: ellipsis';

function buildText(text: string, style = ''): string {
  return `<div dir="auto" style="${TEXT_STYLE}; ${style}">${text}</div>`;
}

const CASES: [description: string, html: string, expected: RegExp[]][] = [
  ['accepts text that wraps between words', buildText('one two three four five six'), []],
  ['accepts a truncated building name', buildText('Family house, Antakya', ELLIPSIS_STYLE), []],
  ['reports a broken word', buildText('Erdbebengefährdung'), [/"Erdbebengefährdung" is broken/]],
  ['reports truncated text', buildText('one two three four five', ELLIPSIS_STYLE), [/truncated/]],
  [
    'reports text wider than its parent',
    buildText('one two three four', 'width: 300px'),
    [/overflows/],
  ],
  [
    'reports an unnamed control',
    '<div role="button" style="height: 44px">\u{F0156}</div>',
    [/no accessible name/],
  ],
  ['reports a small control', '<div role="tab" style="height: 30px">Map</div>', [/100x30/]],
];

for (const [description, html, expected] of CASES) {
  test(`the layout audit ${description}`, async ({ page }) => {
    await page.setContent(`<div style="width: 100px">${html}</div>`);

    expect(await auditLayout(page)).toEqual(
      expected.map((pattern) => expect.stringMatching(pattern)),
    );
  });
}
