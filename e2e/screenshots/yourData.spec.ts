import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Translate } from '../../src/i18n/translate';
import { createBackupText, createRecord, createRecords } from '../../test/records';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/test';

async function openSettings(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('common.tab.Settings') }).click();
}

async function chooseFile(page: Page, buttonName: string, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

test('backup', async ({ page, t, openApp, updateDevice, capture }) => {
  await openApp({ buildings: 'all' });
  await openSettings(page, t);
  await pressButton(page, t('storage.backup.title'));
  await capture('data-backup');

  await updateDevice({ fileWrite: 'pending' });
  await pressButton(page, t('storage.backup.submit'));
  await capture('data-backup-progress');

  await updateDevice({ fileWrite: 'failing' });
  await expect(page.getByRole('alert')).toHaveText(t('storage.errors.diskFull'));
  await capture('data-backup-failed');

  await updateDevice({ fileWrite: 'working' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, t('common.retry')),
  ]);
  await chooseFile(page, t('storage.restore.title'), await readFile(await download.path(), 'utf8'));
  await expect(page.getByText(t('storage.restore.nothingNew'))).toBeVisible();
  await capture('data-restore-nothing-new');
});

test('restore', async ({ page, t, openApp, updateDevice, capture }) => {
  const backupText = createBackupText([...createRecords(3), createRecord('edited')]);
  await openApp();
  await openSettings(page, t);
  await chooseFile(page, t('storage.restore.title'), backupText.slice(0, 500));
  await expect(page.getByRole('alert')).toHaveText(t('storage.errors.BACKUP_MALFORMED'));
  await capture('data-restore-rejected');

  await chooseFile(
    page,
    t('storage.restore.chooseAnother'),
    backupText.replace('"name":"edited"', '"name":"x"'),
  );
  await expect(page.getByText(t('storage.restore.damaged', { count: 1 }))).toBeVisible();
  await capture('data-restore-damaged');

  await updateDevice({ storageWrite: 'pending' });
  await pressButton(page, t('storage.restore.submit'));
  await capture('data-restore-progress');

  await updateDevice({ storageWrite: 'failing' });
  await capture('data-restore-failed');

  await updateDevice({ storageWrite: 'working' });
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('storage.restore.done'))).toBeVisible();
  await capture('data-restore-done');

  await pressButton(page, t('common.done'));
  const laterRecords = [
    createRecord('b0'),
    createRecord('b1', { assessmentCount: 3 }),
    createRecord('new'),
  ];
  await chooseFile(page, t('storage.restore.title'), createBackupText(laterRecords));
  await expect(page.getByText(t('storage.restore.updated'))).toBeVisible();
  await capture('data-restore-preview');
});

test('delete all data', async ({ page, t, openApp, updateDevice, capture }) => {
  await openApp({ buildings: ['avcilar'] });
  await openSettings(page, t);
  await pressButton(page, t('storage.deleteAll.title'));
  await capture('data-delete');

  await updateDevice({ storageWrite: 'failing' });
  await pressButton(page, t('storage.deleteAll.submit'));
  await capture('data-delete-failed');

  await updateDevice({ storageWrite: 'working' });
  await pressButton(page, t('storage.deleteAll.submit'));
  await expect(page.getByText(t('storage.deleteAll.done'))).toBeVisible();
  await capture('data-delete-done');

  await pressButton(page, t('common.done'));
  await pressButton(page, t('storage.backup.title'));
  await capture('data-backup-empty');
});
