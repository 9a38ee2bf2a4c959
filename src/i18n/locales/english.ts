import about from './en/about.json';
import ads from './en/ads.json';
import advice from './en/advice.json';
import buildings from './en/buildings.json';
import caveat from './en/caveat.json';
import common from './en/common.json';
import comparison from './en/comparison.json';
import form from './en/form.json';
import history from './en/history.json';
import locate from './en/locate.json';
import map from './en/map.json';
import method from './en/method.json';
import onboarding from './en/onboarding.json';
import pdf from './en/pdf.json';
import report from './en/report.json';
import settings from './en/settings.json';
import storage from './en/storage.json';
import terms from './en/terms.json';

export const english = {
  about,
  ads,
  advice,
  buildings,
  caveat,
  common,
  comparison,
  form,
  history,
  locate,
  map,
  method,
  onboarding,
  pdf,
  report,
  settings,
  storage,
  terms,
};
