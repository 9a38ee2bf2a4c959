import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { openAssets } from '../scripts/data/assetDirectory';
import { DEV_ASSET_DIRECTORY } from '../scripts/data/paths';
import { LANGUAGES } from '../src/i18n/languages';
import { createTranslator } from '../src/i18n/translator';
import { renderComparisonHtml } from '../src/reporting/pdf/comparisonDocument';
import { renderReportHtml } from '../src/reporting/pdf/reportDocument';
import { buildReportModel } from '../src/reporting/reportModel';
import { createPdfCases } from '../test/pdfCases';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots/pdf');
const A4_HEIGHT_PX = 1122;
const MIN_PAGE_FILL_RATIO = 0.25;
const CASE_NAMES = ['shortest', 'typical', 'mixedScripts', 'longest'] as const;

function loadCases() {
  const datasets = openAssets(DEV_ASSET_DIRECTORY);
  return { datasets, cases: createPdfCases(datasets) };
}

/** Drops what `pdftotext` may reorder or add: spaces, line breaks and direction marks. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '');
}

function measurePages(page: Page) {
  return page.locator('section').evaluateAll((sections) =>
    sections.map((section) => {
      const main = section.querySelector('main')!;
      const mainBox = main.getBoundingClientRect();
      const contentBottom = main.lastElementChild!.getBoundingClientRect().bottom;
      return {
        height: section.getBoundingClientRect().height,
        minHeight: parseFloat(getComputedStyle(section).minHeight),
        fillRatio: (contentBottom - mainBox.top) / mainBox.height,
      };
    }),
  );
}

/** Returns the words that are wider than their column, except the run of Ws in the longest case. */
function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const brokenWords: string[] = [];
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of node.textContent!.matchAll(/[\p{Lu}\p{Ll}\u0621-\u064a]+/gu)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1 && !/^W+$/.test(match[0])) brokenWords.push(match[0]);
      }
    }
    return brokenWords;
  });
}

/** Prints `html`, asserts that its layout holds, and returns the text of each printed page. */
async function printAndVerifyPdf(page: Page, html: string, fileName: string): Promise<string[]> {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await page.setContent(html);
  await page.pdf({ path: filePath, preferCSSPageSize: true });

  const pages = await measurePages(page);
  for (const [index, { height, minHeight, fillRatio }] of pages.entries()) {
    const label = `${fileName}, page ${index + 1}`;
    expect(height, label).toBe(minHeight);
    expect(height, label).toBeLessThan(A4_HEIGHT_PX);
    expect(fillRatio, label).toBeGreaterThan(MIN_PAGE_FILL_RATIO);
  }
  expect(await findBrokenWords(page), fileName).toEqual([]);
  const info = execFileSync('pdfinfo', [filePath], { encoding: 'utf8' });
  expect(info).toMatch(/Page size:.*\(A4\)/);
  expect(Number(/Pages:\s+(\d+)/.exec(info)?.[1]), fileName).toBe(pages.length);
  expect(pages.length).toBeGreaterThan(1);
  expect(requestedUrls).toEqual([]);

  const text = execFileSync('pdftotext', ['-raw', filePath, '-'], { encoding: 'utf8' });
  return text.split('\f').slice(0, -1).map(normalizeText);
}

for (const language of LANGUAGES) {
  const translator = createTranslator(language, 'KM');

  for (const caseName of CASE_NAMES) {
    test(`prints the ${caseName} report on A4 pages in ${language}`, async ({ page }) => {
      const { datasets, cases } = loadCases();
      const model = buildReportModel(cases[caseName], translator);
      const html = renderReportHtml(cases[caseName], datasets, translator);

      const pageTexts = await printAndVerifyPdf(page, html, `${language}-${caseName}.pdf`);

      expect(pageTexts[0]).toContain(model.score.valueText);
      expect(pageTexts.at(-1)).toContain('CCBYSA4.0');
      const coverTexts = [model.name, model.referral.title, model.disclaimer];
      const actionTitles = model.actions.groups.flatMap(({ actions }) =>
        actions.map(({ title }) => title),
      );
      const expectedTexts = [...coverTexts, ...model.referral.reasons, ...actionTitles];
      for (const text of coverTexts)
        await expect(page.locator('section').first()).toContainText(text);
      // pdftotext does not restore the logical order of Arabic ligatures.
      const documentText = translator.isRtl
        ? normalizeText(await page.locator('body').innerText())
        : pageTexts.join('');
      for (const text of expectedTexts.slice(1))
        expect(documentText).toContain(normalizeText(text));
    });
  }

  test(`prints comparisons of two and four buildings on A4 pages in ${language}`, async ({
    page,
  }) => {
    const { shortest, typical, mixedScripts, longest } = loadCases().cases;
    const comparisons = {
      two: [typical, shortest],
      four: [typical, shortest, mixedScripts, longest],
      longest: [longest, longest, longest, typical],
    };
    for (const [name, assessments] of Object.entries(comparisons)) {
      const html = renderComparisonHtml(assessments, translator);
      const pageTexts = await printAndVerifyPdf(page, html, `${language}-comparison-${name}.pdf`);
      expect(pageTexts[0]).toContain(normalizeText(typical.input.name));
    }
  });
}
