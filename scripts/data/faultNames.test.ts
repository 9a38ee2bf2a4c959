import { getFaultName } from './faultNames';

describe('getFaultName', () => {
  it.each([
    ['EL_ALTO-RIO_FAULT', 'El Alto-Rio Fault'],
    ['PASO DEL SOL FAULT', 'Paso del Sol Fault'],
    ['North Ridge  (West) \n', 'North Ridge (West)'],
    ['Long Valley (South) 2011 CFM alt1', 'Long Valley (South)'],
    ['Long Valley (Lower CFM)', 'Long Valley (Lower)'],
    ['Long Valley (alt2)', 'Long Valley'],
    ['Long Valley rev 2011', 'Long Valley'],
    ['Long Valley alt 2', 'Long Valley'],
    ['Long Valley section (Class B)', 'Long Valley section'],
    ['Falla Larga 006ww', 'Falla Larga'],
    ['Kilaeua Volcano', 'Kilauea Volcano'],
    ['Ca\u0096asgordas', 'Cañasgordas'],
    ['Murr\u0092', 'Murrí'],
    ['Zuluaga-Garz\u0097n', 'Zuluaga-Garzón'],
  ])('repairs %j to %j', (name, expectedName) => {
    expect(getFaultName({ name })).toBe(expectedName);
  });

  it.each(['Murray Fault', 'Long Bay 1 & 2', 'Dot "T" fault', 'Long reverse fault', 'Esk'])(
    'leaves %j as it is',
    (name) => {
      expect(getFaultName({ name })).toBe(name);
    },
  );

  it.each(['', ' ', 'F1', 'BT2', 'Unnamed faults', '[rename]', 'Author et al., 2000', null])(
    'treats %j as no name',
    (name) => {
      expect(getFaultName({ name })).toBeNull();
    },
  );

  it('falls back to the name of the fault system', () => {
    expect(getFaultName({ name: 'F1', fs_name: 'Long Rift' })).toBe('Long Rift');
  });

  it('prefers the name of the trace in other catalogues', () => {
    expect(getFaultName({ name: 'East Fault', fs_name: 'Long Rift' })).toBe('East Fault');
  });

  it.each([
    ['Long fault', 'East section', 'Long fault (East section)'],
    ['Long fault', 'Long fault', 'Long fault'],
    ['Long fault', 'East section (2002 rupture)', 'Long fault (East section, 2002 rupture)'],
    ['Long(MTL)', 'East', 'Long (MTL, East)'],
  ])('joins the fault %j and its section %j', (fs_name, name, expectedName) => {
    expect(getFaultName({ catalog_name: 'GEM Faulted Earth', fs_name, name })).toBe(expectedName);
  });
});
