import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../analysisSteps';
import { createBuildingInput } from '../builders';
import { createFakeNetwork } from '../fakes/network';
import { advanceTime, renderApp, type RenderedApp } from '../renderApp';

async function launchOnReport(options: Parameters<typeof renderApp>[0] = {}): Promise<RenderedApp> {
  const app = await renderApp({
    buildings: [createBuildingInput({ name: 'Avcılar flat' })],
    ...options,
  });
  await app.user.press(await screen.findByRole('button', { name: /^Avcılar flat,/ }));
  return app;
}

function listPdfUris({ services }: RenderedApp): string[] {
  return [...services.files.contents.keys()].filter((uri) => uri.endsWith('.pdf'));
}

// e2e/pdf.spec.ts prints the same HTML and measures the paper.
describe('acceptance check 9: PDF export', () => {
  it('shares an A4 document of several pages, offline, in the current language and units', async () => {
    const app = await launchOnReport({
      settings: { language: 'de', units: 'MI' },
      services: { network: createFakeNetwork(false) },
    });

    await pressButton(app, app.t('pdf.share'));

    const [fileUri] = listPdfUris(app);
    expect(decodeURI(fileUri)).toMatch(/\/Basalt-Avcılar-flat-2027-01-1\d\.pdf$/);
    expect(app.services.sharing.share.mock.calls).toEqual([
      [fileUri, { mimeType: 'application/pdf', title: 'Avcılar flat' }],
    ]);
    const document = await app.services.files.readText(fileUri);
    expect(document).toContain('size: A4');
    expect(document.match(/<section>/g)?.length).toBeGreaterThan(1);
    expect(document).toContain('<html lang="de"');
    expect(document).toContain(app.t('pdf.questionsTitle'));
    expect(document).toContain(app.t('common.unit.MI', { value: '' }));
    expect(document).not.toMatch(/\d\skm/);
  });

  it('shows progress and ignores a second tap', async () => {
    const app = await launchOnReport();
    app.services.pdfRenderer.render.mockReturnValue(new Promise(() => {}));
    const button = await screen.findByRole('button', { name: 'Share PDF' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Creating PDF' })).toBeBusy();
    expect(app.services.pdfRenderer.render).toHaveBeenCalledTimes(1);
  });

  it('reports a failure, leaves no file, and shares after Retry', async () => {
    const app = await launchOnReport();
    app.services.pdfRenderer.render.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton(app, 'Share PDF');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not create PDF/);
    expect(listPdfUris(app)).toEqual([]);

    await pressButton(app, 'Retry');
    expect(app.services.sharing.share).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('removes the PDF when the building is deleted', async () => {
    const app = await launchOnReport();
    await pressButton(app, 'Share PDF');
    expect(listPdfUris(app)).toHaveLength(1);

    await pressButton(app, 'Delete');
    await app.user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);
    await advanceTime(1000);

    expect(listPdfUris(app)).toEqual([]);
  });
});
