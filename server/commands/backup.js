import { OperatorError } from '../errors.js';
import { addRotatedBackup, backUp } from '../services/backup/backUp.js';
import { followProgress, reportMissingPhotos } from './progress.js';

export async function run(config, [folder], { keep }) {
  const rotates = keep !== undefined;
  if (rotates && !/^[1-9]\d*$/.test(keep)) throw new OperatorError('--keep takes a number of backups, such as 14');
  const onProgress = followProgress();
  const backup = await (rotates
    ? addRotatedBackup(config, folder, Number(keep), onProgress)
    : backUp(config, folder, onProgress));
  console.log(`The backup of ${backup.takenAt} is in ${backup.folder}.`);
  reportMissingPhotos(backup, 'on the server');
}
