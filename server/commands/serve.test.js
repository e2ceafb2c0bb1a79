import assert from 'node:assert/strict';
import { test } from 'node:test';
import QRCode from 'qrcode';
import { greeting } from './serve.js';

test('the terminal shows a code of the app’s address, unless no phone could reach it', async () => {
  const code = await QRCode.toString('https://gauges.example.com/app/', { type: 'terminal', small: true });
  assert.ok((await greeting('https://gauges.example.com')).includes(code));
  assert.doesNotMatch(await greeting('http://127.0.0.1:4180'), /█/);
});

test('the terminal says what a plain HTTP address lacks', async () => {
  assert.match(await greeting('http://192.168.1.20:4180'), /no offline start/);
  assert.doesNotMatch(await greeting('https://192.168.1.20'), /no offline start/);
});
