import { screen } from '@testing-library/react-native';

import { LANGUAGES } from '../../src/i18n/languages';
import { pressButton, runAnalysis } from '../analysisSteps';
import { advanceTime, renderApp } from '../renderApp';

const MISSING_ON_HERMES = [
  'PluralRules',
  'DisplayNames',
  'ListFormat',
  'RelativeTimeFormat',
  'Segmenter',
];
const originalDescriptors = Object.getOwnPropertyDescriptors(Intl);

beforeAll(() => MISSING_ON_HERMES.forEach((name) => Reflect.deleteProperty(Intl, name)));
afterAll(() => Object.defineProperties(Intl, originalDescriptors));

describe('with only the Intl APIs of Hermes', () => {
  it.each(LANGUAGES)('goes from a new analysis to a shared PDF in %s', async (language) => {
    const app = await renderApp({ settings: { language } });

    await runAnalysis(app, { soil: 'UNSURE', irregularities: ['SOFT_STOREY', 'TORSION'] });
    await pressButton(app, app.t('pdf.share'));
    await advanceTime(1000);

    expect(screen.getByText(app.t('report.referral.ADVISED.title'))).toBeOnTheScreen();
    expect(app.services.pdfRenderer.render).toHaveBeenCalledWith(
      expect.stringContaining(`lang="${language}`),
    );
    expect(app.services.sharing.share).toHaveBeenCalledTimes(1);
  });
});
