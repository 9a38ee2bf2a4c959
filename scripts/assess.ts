import { readFileSync } from 'node:fs';
import path from 'node:path';

import { assessRow } from './assess/assessRow';
import { parseSurveyRows } from './assess/surveyRows';
import { openAssets } from './data/assetDirectory';
import { buildData } from './data/buildData';
import { RELEASE_ASSET_DIRECTORY } from './data/paths';
import { runCommand } from './runCommand';

runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) {
    throw new Error('Usage: npm run --silent assess -- FILE');
  }
  // npm runs a script in the project directory and passes the caller's as INIT_CWD.
  const text = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8');
  const rows = parseSurveyRows(text, new Date().getFullYear());

  await buildData();
  const datasets = openAssets(RELEASE_ASSET_DIRECTORY);
  const results = rows.map((row) => assessRow(datasets, row));
  console.log(JSON.stringify(results, null, 2));
});
