import { screen } from '@testing-library/react-native';

import { pressButton } from '../analysisSteps';
import { createBuildingInput } from '../builders';
import { createPickedFile } from '../pickFile';
import { createBackupText, createRecord } from '../records';
import { renderApp, type RenderedApp } from '../renderApp';
import { openSettings } from '../settingsSteps';

const FLAT = createBuildingInput({ name: 'Seaside flat' });
const HOUSE = createRecord('house', { assessmentCount: 2, input: { name: 'Village house' } });

async function openSettingsRow(app: RenderedApp, name: string): Promise<void> {
  await openSettings(app);
  await pressButton(app, name);
}

async function chooseBackup(app: RenderedApp, text: string): Promise<void> {
  const { documentPicker, files } = app.services;
  documentPicker.pickDocument.mockResolvedValueOnce(await createPickedFile(files, text));
  await openSettingsRow(app, 'Restore a backup');
}

async function showBuildingsAfterDone(app: RenderedApp): Promise<void> {
  await pressButton(app, 'Done');
  await app.user.press(await screen.findByRole('tab', { name: 'Buildings' }));
}

describe('backup', () => {
  test('a shared backup restores the building on another phone', async () => {
    const oldPhone = await renderApp({ buildings: [FLAT] });
    await openSettingsRow(oldPhone, 'Back up buildings');
    await pressButton(oldPhone, 'Share backup file');
    const [uri] = oldPhone.services.sharing.share.mock.lastCall!;
    expect(uri).toMatch(/\/basalt-backup-2027-01-1\d\.json$/);
    screen.unmount();

    const newPhone = await renderApp();
    await chooseBackup(newPhone, await oldPhone.services.files.readText(uri));
    await pressButton(newPhone, 'Restore');
    await showBuildingsAfterDone(newPhone);

    expect(await screen.findByRole('button', { name: /^Seaside flat/ })).toBeOnTheScreen();
  });

  test('with no buildings, the sheet says what to do first', async () => {
    await openSettingsRow(await renderApp(), 'Back up buildings');

    expect(await screen.findByText(/Analyse a building first/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share backup file' })).toBeNull();
  });

  test('a full disk is explained and the backup can be retried', async () => {
    const app = await renderApp({ buildings: [FLAT] });
    await openSettingsRow(app, 'Back up buildings');
    jest.spyOn(app.services.files, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(app, 'Share backup file');
    expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);

    await pressButton(app, 'Retry');

    expect(app.services.sharing.share).toHaveBeenCalledTimes(1);
  });

  test('the sheet warns that an unreadable building is left out', async () => {
    const app = await renderApp({ buildings: [FLAT] });
    await app.services.keyValueStorage.setItem('building:damaged', '{');
    await app.restart();

    await openSettingsRow(app, 'Back up buildings');

    expect(
      await screen.findByText(/1 saved building cannot be read, so the backup/),
    ).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('the preview says what will be added, and closing it changes nothing', async () => {
    const app = await renderApp({ buildings: [FLAT] });
    const entriesBefore = new Map(app.services.keyValueStorage.entries);
    await chooseBackup(app, createBackupText([HOUSE]));
    expect(await screen.findByLabelText('New buildings, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('New reports, 2')).toBeOnTheScreen();

    await pressButton(app, 'Close');

    expect(app.services.keyValueStorage.entries).toEqual(entriesBefore);
  });

  test('restoring the same file again has nothing to add', async () => {
    const app = await renderApp();
    await chooseBackup(app, createBackupText([HOUSE]));
    await pressButton(app, 'Restore');
    await pressButton(app, 'Done');

    await chooseBackup(app, createBackupText([HOUSE]));

    expect(await screen.findByText('This backup has nothing to add.')).toBeOnTheScreen();
  });

  test('a truncated file gets a message that names the cause', async () => {
    await chooseBackup(await renderApp(), createBackupText([HOUSE]).slice(0, 500));

    expect(await screen.findByRole('alert')).toHaveTextContent(/incomplete or damaged/);
  });

  test('a building whose score was edited is reported and cannot be restored', async () => {
    const editedText = createBackupText([HOUSE]).replace(/"score":\d+/, '"score":1');
    await chooseBackup(await renderApp(), editedText);

    expect(await screen.findByText(/1 building in this file is corrupt/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('a failed write is shown and Retry completes the restore', async () => {
    const app = await renderApp();
    await chooseBackup(app, createBackupText([HOUSE]));
    jest.spyOn(app.services.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('EIO'));
    await pressButton(app, 'Restore');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Could not save/);

    await pressButton(app, 'Retry');
    await showBuildingsAfterDone(app);

    expect(await screen.findByRole('button', { name: /^Village house/ })).toBeOnTheScreen();
  });

  test('cancelling the picker leaves Settings as it was', async () => {
    const app = await renderApp();
    await openSettingsRow(app, 'Restore a backup');

    expect(app.services.documentPicker.pickDocument).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('heading', { name: 'Restore a backup' })).toBeNull();
  });
});

describe('delete all data', () => {
  test('confirming empties the list, also after a restart', async () => {
    const app = await renderApp({ buildings: [FLAT] });
    await openSettingsRow(app, 'Delete all data');
    await pressButton(app, 'Delete everything');
    await showBuildingsAfterDone(app);
    expect(await screen.findByText('No buildings yet')).toBeOnTheScreen();

    await app.restart();

    expect(await screen.findByText('No buildings yet')).toBeOnTheScreen();
  });

  test('cancelling keeps the buildings', async () => {
    const app = await renderApp({ buildings: [FLAT] });
    await openSettingsRow(app, 'Delete all data');
    await pressButton(app, 'Cancel');

    await app.restart();

    expect(await screen.findByRole('button', { name: /^Seaside flat/ })).toBeOnTheScreen();
  });

  test('a failure is shown in place of the success message', async () => {
    const app = await renderApp({ buildings: [FLAT] });
    jest.spyOn(app.services.keyValueStorage, 'multiRemove').mockRejectedValueOnce(new Error('EIO'));
    await openSettingsRow(app, 'Delete all data');
    await pressButton(app, 'Delete everything');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Could not finish deleting/);
  });
});
