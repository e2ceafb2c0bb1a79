import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import { DARK, LIGHT } from '../../domain/palette.js';

export const STYLESHEET_PATH = '/pages.css';

const BOOTSTRAP = createRequire(import.meta.url).resolve('bootstrap/dist/css/bootstrap.min.css');

const variables = (palette) =>
  `:root{${Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';')}}`;

/** Bootstrap, the app's colours, and the few rules of our own. */
export async function stylesheet() {
  const files = [BOOTSTRAP, new URL('./pages.css', import.meta.url)];
  const [bootstrap, own] = await Promise.all(files.map((file) => fs.readFile(file, 'utf8')));
  return [bootstrap, variables(LIGHT), `@media screen and (prefers-color-scheme:dark){${variables(DARK)}}`, own].join(
    '\n',
  );
}
