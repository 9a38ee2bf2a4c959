import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { SOURCE_DIRECTORY } from '../../scripts/data/paths';
import { createDecimalArbitrary, PROPERTY_OPTIONS } from '../../test/geoArbitraries';
import { describeWithRealData, loadRealDatasets } from '../../test/realData';
import { encodeHazard, openHazard } from './hazard';

const PGA_CASES_PATH = path.join(SOURCE_DIRECTORY, 'pga-cases.json');
const GRID = { origin: { lat: 36, lon: 26 }, cellSizeDegrees: 0.5 };

describe('hazard dataset', () => {
  it('returns each encoded cell, or its absence, for the points nearest to it', () => {
    const valueArbitrary = createDecimalArbitrary(0, 4, 1000);
    const cellArbitrary = fc.option(fc.record({ pga475: valueArbitrary, ss475: valueArbitrary }));
    const shiftArbitrary = createDecimalArbitrary(-0.24, 0.24, 100);
    fc.assert(
      fc.property(fc.array(fc.array(cellArbitrary)), shiftArbitrary, (rows, shift) => {
        const hazard = openHazard(encodeHazard({ ...GRID, rows }));
        const decodedRows = rows.map((row, rowIndex) =>
          row.map((_, columnIndex) =>
            hazard.getGroundMotion({
              lat: 36 + rowIndex / 2 + shift,
              lon: 26 + columnIndex / 2 - shift,
            }),
          ),
        );
        expect(decodedRows).toEqual(rows);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    { lat: 35.7, lon: 26 },
    { lat: 36.3, lon: 26 },
    { lat: 36, lon: 25.7 },
    { lat: 36, lon: 26.3 },
  ])('has no value outside the grid, at $lat, $lon', (location) => {
    const hazard = openHazard(encodeHazard({ ...GRID, rows: [[{ pga475: 0.4, ss475: 1 }]] }));
    expect(hazard.getGroundMotion(location)).toBeNull();
  });
});

describeWithRealData('real hazard grid', () => {
  const itWithCases = existsSync(PGA_CASES_PATH) ? it : it.skip;

  itWithCases('is within 0.015 g of each official report, and 0.004 g on average', () => {
    const reports: { lat: number; lon: number; publishedPga475: number }[] = JSON.parse(
      readFileSync(PGA_CASES_PATH, 'utf8'),
    );
    const { hazard } = loadRealDatasets();
    const errors = reports.map((report) =>
      Math.abs(hazard.getGroundMotion(report)!.pga475 - report.publishedPga475),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.015);
    expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThanOrEqual(0.004);
  });

  it.each([
    { name: 'Gökçeada', lat: 40.13, lon: 25.67 },
    { name: 'Sinop', lat: 42.09, lon: 34.95 },
    { name: 'Dilucu', lat: 39.65, lon: 44.8 },
    { name: 'Yayladağı', lat: 35.82, lon: 36.15 },
  ])('covers the extreme point of Türkiye at $name', (location) => {
    expect(loadRealDatasets().hazard.getGroundMotion(location)?.pga475).toBeGreaterThan(0);
  });
});
