import { createTranslator } from '../../i18n/translator';
import { getScaleBar } from './scaleBar';

it.each([
  ['KM', 0.6, '50 km', 50],
  ['KM', 0.025, '2 km', 2],
  ['KM', 0.0003, '20 m', 0.02],
  ['KM', 100, '5,000 km', 5000],
  ['MI', 0.6, '20 mi', 32.187],
  ['MI', 0.002, '500 ft', 0.1524],
] as const)('in %s at %d km a point shows %s', (units, kmPerPoint, expectedLabel, expectedKm) => {
  const { label, width } = getScaleBar(kmPerPoint, createTranslator('en', units));

  expect(label).toBe(expectedLabel);
  expect(width * kmPerPoint).toBeCloseTo(expectedKm, 3);
});
