import { screen } from '@testing-library/react-native';

import { fillForm, openNewForm, pressButton, runAnalysis } from '../analysisSteps';
import { renderApp } from '../renderApp';

describe('acceptance check 6: year validation', () => {
  it('displays 1994 without separators, as typed and when the form is reopened', async () => {
    const app = await renderApp();
    await runAnalysis(app, { year: '1994' });
    expect(screen.queryByText(/1[,.\s]994/)).toBeNull();

    await pressButton(app, 'Edit');

    expect(await screen.findByLabelText('Construction year')).toHaveDisplayValue('1994');
  });

  it('rejects 2099 as soon as it is typed', async () => {
    const app = await renderApp();
    await openNewForm(app);

    await app.user.type(screen.getByLabelText('Construction year'), '2099', { skipBlur: true });

    expect(await screen.findByRole('alert')).toHaveTextContent(/cannot be after 2027/);
  });

  it('does not analyse a building from 2099', async () => {
    const app = await renderApp();
    await openNewForm(app);
    await fillForm(app, { year: '2099' });

    await pressButton(app, 'Analyse');

    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be after 2027/);
    await app.restart();
    expect(await screen.findByText('No buildings yet')).toBeOnTheScreen();
  });
});
