import { suggestLanguage } from './languages';

describe('suggestLanguage', () => {
  it('takes the first supported language of the device', () => {
    expect(suggestLanguage(['el', null, 'tr', 'en'])).toBe('tr');
  });

  it('suggests English when the device has no supported language', () => {
    expect(suggestLanguage(['he'])).toBe('en');
  });
});
