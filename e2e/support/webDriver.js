// Playwright drives only its own builds of WebKit and Firefox. The system's speak W3C WebDriver, of which this is enough.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { eventually, freePorts } from '../../server/testing/process.js';

export const BROWSERS = [
  {
    name: 'WebKitGTK',
    needs: ['WebKitWebDriver', 'xvfb-run'],
    command: (port) => ['xvfb-run', '--auto-servernum', 'WebKitWebDriver', `--port=${port}`],
    capabilities: {},
  },
  {
    name: 'Firefox',
    needs: ['geckodriver', 'firefox'],
    command: (port) => ['geckodriver', `--port=${port}`],
    capabilities: { 'moz:firefoxOptions': { args: ['-headless'] } },
  },
];

const isOnPath = (name) => process.env.PATH.split(path.delimiter).some((dir) => fs.existsSync(path.join(dir, name)));
export const isInstalled = ({ needs }) => needs.every(isOnPath);

const PATIENCE = { within: 45_000, every: 200 };
const IN_VIEW = '[not(ancestor::*[@aria-hidden="true"])]';

/** Tries until it works, as an element may not be there, or not yet take a press. */
async function patiently(attempt) {
  let failure;
  const works = () =>
    attempt().then(
      () => true,
      (error) => void (failure = error),
    );
  await eventually(works, PATIENCE).catch(() => Promise.reject(failure));
}

/** Starts one of BROWSERS for the length of the test `t`. */
export async function startBrowser(t, { command, capabilities }) {
  const [port] = await freePorts(1);
  const [program, ...args] = command(port);
  const driver = spawn(program, args, { stdio: 'ignore', detached: true });
  // The whole group: the display, the driver and the browser.
  t.after(() => process.kill(-driver.pid));

  let base = `http://127.0.0.1:${port}`;
  async function send(route, body = {}) {
    const response = await fetch(base + route, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message} ${JSON.stringify(body)}`);
    return value;
  }
  await patiently(() => fetch(`${base}/status`));
  base += `/session/${(await send('/session', { capabilities: { alwaysMatch: capabilities } })).sessionId}`;

  const find = async (xpath) =>
    Object.values(await send('/element', { using: 'xpath', value: `(${xpath}${IN_VIEW})[last()]` }))[0];
  const act = (xpath, action, body) => patiently(async () => send(`/element/${await find(xpath)}/${action}`, body));
  const evaluate = (work) => send('/execute/sync', { script: `return (${work})()`, args: [] });
  async function see(words) {
    const shown = await evaluate(() => document.body.innerText);
    assert.ok(shown.includes(words), `"${words}" is not in:\n${shown}`);
  }
  return {
    evaluate,
    goTo: (url) => send('/url', { url }),
    see: (words) => patiently(() => see(words)),
    press: (name) => act(`//*[@role="button"][starts-with(@aria-label, "${name}")]`, 'click'),
    type: (label, text) => act(`//input[@aria-label="${label}"]`, 'value', { text }),
    chooseFile: (file) => act('//input[@type="file"]', 'value', { text: file }),
  };
}
