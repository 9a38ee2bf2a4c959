import { fireEvent, screen } from '@testing-library/react-native';

import { createBuildingInput } from '../builders';
import { renderApp } from '../renderApp';

const BUILDINGS = [
  createBuildingInput({ name: 'Flat 10', soilClass: 'ZE' }),
  createBuildingInput({ name: 'Çamlık', soilClass: 'ZA', warningSigns: ['TILT'] }),
  createBuildingInput({ name: 'Flat 2', soilClass: 'ZB' }),
];

function getListedNames() {
  return screen
    .getAllByRole('button', { name: /Risk score/ })
    .map((row) => (row.props.accessibilityLabel ?? row.props['aria-label']).split(',')[0]);
}

function renderLongList() {
  const names = ['Avcılar', 'B', 'C', 'D', 'E', 'F', 'G', 'H'];
  return renderApp({ buildings: names.map((name) => createBuildingInput({ name })) });
}

describe('the buildings list', () => {
  it('starts with the newest building', async () => {
    await renderApp({ buildings: BUILDINGS });

    expect(getListedNames()).toEqual(['Flat 2', 'Çamlık', 'Flat 10']);
  });

  it('marks a referral beside the score', async () => {
    await renderApp({ buildings: BUILDINGS });

    expect(screen.getByRole('button', { name: /^Çamlık.*Engineer needed now/ })).toBeOnTheScreen();
  });

  it('offers no search while the list is short', async () => {
    await renderApp({ buildings: BUILDINGS });

    expect(screen.queryByLabelText('Search by name')).toBeNull();
  });

  it('finds a name without its accents', async () => {
    const { user } = await renderLongList();

    await user.type(screen.getByLabelText('Search by name'), 'avcilar');

    expect(getListedNames()).toEqual(['Avcılar']);
  });

  it('says when nothing matches', async () => {
    const { user } = await renderLongList();

    await user.type(screen.getByLabelText('Search by name'), 'zz');

    expect(screen.getByRole('heading', { name: 'No match' })).toBeOnTheScreen();
  });

  it('offers deletion as a screen reader action', async () => {
    await renderApp({ buildings: BUILDINGS });

    fireEvent(screen.getByRole('button', { name: /^Flat 2,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(await screen.findByRole('heading', { name: 'Delete this building?' })).toBeOnTheScreen();
  });

  it('reports a failed deletion', async () => {
    const { user, services } = await renderApp({ buildings: BUILDINGS });
    jest.spyOn(services.keyValueStorage, 'removeItem').mockRejectedValue(new Error('I/O error'));

    await user.press(screen.getByRole('button', { name: 'Delete Flat 2' }));
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });
});
