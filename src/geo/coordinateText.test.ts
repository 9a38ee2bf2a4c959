import fc from 'fast-check';

import { parseCoordinates } from './coordinateText';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };

function expectCoordinates(text: string, lat: number, lon: number): void {
  expect(parseCoordinates(text)).toEqual({
    coordinates: { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
  });
}

function createDegreesArbitrary(limit: number): fc.Arbitrary<number> {
  return fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
}

function formatDms(degrees: number, hemispheres: string): string {
  const milliseconds = Math.round(Math.abs(degrees) * 3_600_000);
  const wholeDegrees = Math.floor(milliseconds / 3_600_000);
  const minutes = Math.floor(milliseconds / 60_000) % 60;
  const seconds = (milliseconds % 60_000) / 1000;
  return `${wholeDegrees}°${minutes}'${seconds}"${hemispheres.charAt(degrees < 0 ? 1 : 0)}`;
}

describe('parseCoordinates', () => {
  it.each([
    '40.979, 28.722',
    '40.979,28.722',
    '40.979 , 28.722',
    '40.979 28.722',
    '40.979\t28.722\n',
    '40,979 28,722',
    '40,979; 28,722',
    '40,979, 28,722',
    '40,979,28,722',
    '(40.979, 28.722)',
    '（40.979，28.722）',
    'Lat: 40.979, Lng: 28.722',
    'Latitude: 40,979\nLongitude: 28,722',
    'lat=40.979;long=28.722',
    'Lon 28.722° E, Lat 40.979° N',
    'longitude: 28.722, latitude: 40.979',
    '\ufeff40.979,28.722',
    '+40.979 +28.722',
    '40.979N 28.722E',
    '40.979n28.722e',
    'N40.979 E28.722',
    'N 40.979, E 28.722',
    '40.9790° N, 28.7220° E',
    '28.722E 40.979N',
    `40°58'44.4"N 28°43'19.2"E`,
    '40° 58′ 44,4″ N, 28° 43′ 19,2″ E',
    '40º58’44.4”N 28º43’19.2”E',
    `40°58'44.4''N 28°43'19.2''E`,
    `N 40° 58.74' E 28° 43.32'`,
    '٤٠٫٩٧٩، ٢٨٫٧٢٢',
    '۴۰.۹۷۹ ۲۸.۷۲۲',
    '４０．９７９，２８．７２２',
    '\u202a40.979, 28.722\u202c',
  ])('reads %j as Avcılar', (text) => {
    expectCoordinates(text, 40.979, 28.722);
  });

  it.each(['-12.05, -77.04', '−12,05 −77,04', '12.05S 77.04W', `-12°3' -77°2'24"`])(
    'reads %j as south and west',
    (text) => {
      expectCoordinates(text, -12.05, -77.04);
    },
  );

  it('applies a minus sign to the minutes of a zero-degree angle', () => {
    expectCoordinates(`-0°15' -78°30'`, -0.25, -78.5);
  });

  it.each([
    ['  ', 'EMPTY'],
    ['Avcılar', 'UNREADABLE'],
    ['40 58 44 28 43 19', 'UNREADABLE'],
    [`40.5°30' 28°`, 'UNREADABLE'],
    ['40.979, 28.722, 15', 'UNREADABLE'],
    ['Lat: 40.979, Lat: 28.722', 'UNREADABLE'],
    ['Lon: 28.722, 40.979', 'UNREADABLE'],
    // GeoJSON puts the longitude first, and other tools the latitude.
    ['[28.722, 40.979]', 'UNREADABLE'],
    // "O" is east in German and west in French, Spanish, Italian and Portuguese.
    ['40,4° N, 3,7° O', 'UNREADABLE'],
    ['1 '.repeat(5000), 'UNREADABLE'],
    ['40.979', 'MISSING_VALUE'],
    [`40°58'44.4"N`, 'MISSING_VALUE'],
    ['40,979', 'AMBIGUOUS'],
    ['40,28,7', 'AMBIGUOUS'],
    ['40 S 28', 'AMBIGUOUS'],
    ['40N 28N', 'HEMISPHERE_CONFLICT'],
    ['-40N 28E', 'HEMISPHERE_CONFLICT'],
    [`40°60' 28°10'`, 'MINUTES_RANGE'],
    [`40°10'60" 28°10'`, 'MINUTES_RANGE'],
    ['139.69, 35.68', 'LATITUDE_RANGE'],
    ['35.68, 181', 'LONGITUDE_RANGE'],
  ])('names the cause of rejection in case %#', (text, error) => {
    expect(parseCoordinates(text)).toEqual({ error });
  });

  it('reads back any point in each notation', () => {
    const property = fc.property(
      createDegreesArbitrary(90),
      createDegreesArbitrary(180),
      (lat, lon) => {
        const decimalText = `${lat.toFixed(5)} ${lon.toFixed(5)}`;
        expectCoordinates(decimalText.replace(' ', ', '), lat, lon);
        expectCoordinates(decimalText.replaceAll('.', ','), lat, lon);
        expectCoordinates(`${formatDms(lat, 'NS')} ${formatDms(lon, 'EW')}`, lat, lon);
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
  });

  it('returns an error or a point within range for arbitrary text', () => {
    const coordinateLikeText = fc.string({ unit: fc.constantFrom(...`0123459 ,.;-°'"NSEW٣`) });
    const property = fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), coordinateLikeText),
      (text) => {
        const result = parseCoordinates(text);
        const isValid =
          'error' in result ||
          (Math.abs(result.coordinates.lat) <= 90 && Math.abs(result.coordinates.lon) <= 180);
        expect(isValid).toBe(true);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
