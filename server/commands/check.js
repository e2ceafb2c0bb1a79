import { checkInstallation } from '../services/installation.js';

const LABELS = { ok: 'ok', off: 'off', failed: 'FAILED' };

export async function run(config) {
  const findings = await checkInstallation(config);
  for (const { part, state, text } of findings) {
    const heading = LABELS[state].padEnd(8) + part.padEnd(16);
    console.log(heading + text.replaceAll('\n', `\n${' '.repeat(heading.length)}`));
  }
  const failed = findings.filter(({ state }) => state === 'failed').map(({ part }) => part);
  console.log(failed.length > 0 ? `\nNot working: ${failed.join(', ')}.` : '\nAll that is set works.');
  if (failed.length > 0) process.exitCode = 1;
}
