import { runCommand } from '../runCommand';
import { buildData } from './buildData';
import { RELEASE_ASSET_DIRECTORY } from './paths';

runCommand(async () => {
  const { version } = await buildData();
  console.log(`Dataset version ${version} is in ${RELEASE_ASSET_DIRECTORY}`);
});
