import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeDatasets } from '../../test/fakes/datasetAssets';
import siteCases from '../../test/fixtures/site-context-cases.json';
import { describeWithRealData, loadRealDatasets } from '../../test/realData';
import { PROJECT_DIRECTORY } from '../data/paths';
import { assessRow } from './assessRow';
import { parseSurveyRows, type SurveyRow } from './surveyRows';

const AVCILAR_ROW = {
  lat: 40.979,
  lon: 28.722,
  constructionYear: 1994,
  floors: 6,
  soilClass: 'ZD',
  structureType: 'RC_FRAME',
  irregularities: ['SOFT_STOREY', 'HEAVY_OVERHANGS'],
};

function parseRow(overrides: object): SurveyRow {
  return parseSurveyRows(JSON.stringify([{ ...AVCILAR_ROW, ...overrides }]), 2027)[0]!;
}

function runAssessCommand(rows: object[]) {
  const directory = mkdtempSync(path.join(tmpdir(), 'basalt-assess-'));
  const filePath = path.join(directory, 'rows.json');
  writeFileSync(filePath, JSON.stringify(rows));
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/assess.ts', filePath], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return result;
}

describe('parseSurveyRows', () => {
  it('fills in the optional fields', () => {
    expect(parseRow({})).toMatchObject({ countryCode: null, currentYear: 2027, warningSigns: [] });
  });

  it('counts a repeated irregularity once', () => {
    expect(parseRow({ irregularities: ['TORSION', 'TORSION'] }).irregularities).toEqual([
      'TORSION',
    ]);
  });

  it('accepts a byte-order mark', () => {
    expect(parseSurveyRows('\uFEFF[]', 2027)).toEqual([]);
  });

  it.each([
    [{ lat: 91 }, '[0].lat: '],
    [{ floors: 2.5 }, '[0].floors: '],
    [{ soilClass: undefined }, '[0].soilClass: '],
    [{ irregularities: ['TORSION', 'TILT'] }, '[0].irregularities[1]: '],
    [{ countryCode: 'TUR' }, '[0].countryCode: Expected an ISO 3166-1 alpha-2 code'],
    [{ currentYear: 1990 }, '[0].constructionYear: Later than currentYear'],
  ])('names the row and field of %j', (overrides, expectedMessage) => {
    expect(() => parseRow(overrides)).toThrow(expectedMessage);
  });

  it.each([
    ['[{', 'not valid JSON'],
    ['{}', 'must be a JSON array'],
  ])('refuses the input %j', (text, expectedMessage) => {
    expect(() => parseSurveyRows(text, 2027)).toThrow(expectedMessage);
  });
});

describe('assessRow', () => {
  const AT_SEA = { lat: 0, lon: -20 };

  it('gives only a null country where the app would ask', () => {
    expect(assessRow(createFakeDatasets(), parseRow(AT_SEA))).toEqual({ countryCode: null });
  });

  it('uses the country of the row in place of the lookup', () => {
    const row = parseRow({ ...AT_SEA, countryCode: 'pt' });
    expect(assessRow(createFakeDatasets(), row)).toMatchObject({
      countryCode: 'PT',
      zonePga: null,
    });
  });
});

describe('the assess command', () => {
  it('fails with the cause and no output when a row is invalid', () => {
    expect(runAssessCommand([AVCILAR_ROW, { ...AVCILAR_ROW, floors: 0 }])).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('[1].floors'),
    });
  });
});

describeWithRealData('assessments on the real datasets', () => {
  it('prints a score of 59 for a 1994 frame with a soft storey in Avcılar', () => {
    const [result] = JSON.parse(runAssessCommand([{ ...AVCILAR_ROW, currentYear: 2027 }]).stdout);
    expect(result).toMatchObject({
      countryCode: 'TR',
      zonePga: 0.537,
      score: 59,
      band: 'HIGH',
      referral: 'ADVISED',
    });
    expect(Math.floor(result.faultDistanceKm * 10) / 10).toBe(11.8);
  });

  it.each(siteCases)('gives the notices and earthquakes of $name', (siteCase) => {
    const { lat, lon, siteNotices, earthquakeCount, maxMagnitude } = siteCase;
    expect(assessRow(loadRealDatasets(), parseRow({ lat, lon }))).toMatchObject({
      siteNotices,
      earthquakeCount,
      maxMagnitude,
    });
  });
});
