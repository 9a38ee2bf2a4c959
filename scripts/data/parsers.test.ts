import { parseEarthquakes } from './parseEarthquakes';
import { parseFaults } from './parseFaults';
import { parseHazard } from './parseHazard';

function createFaultSource(properties: object): string {
  const coordinates = [
    [1, 2, 0],
    [3, 4, 0],
  ];
  return JSON.stringify({ features: [{ properties, geometry: { coordinates } }] });
}

/** A table of 4 by 4 nodes from (30, 40), without the nodes that `getPga` leaves undefined. */
function createHazardSource(getPga: (column: number, row: number) => number | undefined): string {
  const lines = [0, 1, 2, 3].flatMap((row) =>
    [0, 1, 2, 3].flatMap((column) => {
      const pga = getPga(column, row);
      return pga === undefined ? [] : [`${30 + column / 10},${40 + row / 10},${pga},${2 * pga}`];
    }),
  );
  return ['LON,LAT,PGA-DD2,Ss-DD2', ...lines].join('\n');
}

describe('parseFaults', () => {
  it('reads the preferred slip rate and drops heights', () => {
    const source = createFaultSource({ slip_type: 'Anticline', net_slip_rate: '(21.4,15.0,27.9)' });
    expect(parseFaults(source)).toEqual([
      {
        name: null,
        slipType: 'FOLD',
        slipRateMmPerYear: 21.4,
        coords: [
          [1, 2],
          [3, 4],
        ],
      },
    ]);
  });

  it.each(['(,1,2)', '(NA,NA,NA)', '(0.0,,)', 'None', null])('has no slip rate for %j', (tuple) => {
    const [fault] = parseFaults(createFaultSource({ net_slip_rate: tuple }));
    expect(fault?.slipRateMmPerYear).toBeNull();
  });

  it('refuses a slip type that it cannot map', () => {
    expect(() => parseFaults(createFaultSource({ slip_type: 'Oblique' }))).toThrow('"Oblique"');
  });
});

describe('parseHazard', () => {
  it('reproduces a quadratic surface between inner nodes', () => {
    const { rows } = parseHazard(createHazardSource((column, row) => column ** 2 + row));
    expect(rows[5]![6]).toEqual({ pga475: expect.closeTo(3.5), ss475: expect.closeTo(7) });
  });

  it('interpolates linearly along the edge of the table', () => {
    const { rows } = parseHazard(createHazardSource((column) => column ** 2));
    expect(rows[0]![2]?.pga475).toBeCloseTo(0.5);
  });

  it('has no cell beside a missing node', () => {
    const { rows } = parseHazard(
      createHazardSource((column, row) => (column === 1 && row === 1 ? undefined : 1)),
    );
    expect(rows[5]![5]).toBeNull();
  });
});

describe('parseEarthquakes', () => {
  it('keeps earthquakes and drops explosions', () => {
    const csv = [
      'time,latitude,longitude,mag,place,type',
      '1999-12-31T23:59:00.000Z,1.5,2.5,7.1,"Town, Region",earthquake',
      '1971-01-01T00:00:00.000Z,3,4,6.8,Test site,nuclear explosion',
    ].join('\n');
    expect(parseEarthquakes(csv)).toEqual([{ lat: 1.5, lon: 2.5, year: 1999, magnitude: 7.1 }]);
  });
});
