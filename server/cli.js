#!/usr/bin/env node
import { readConfig } from './config.js';
import { OperatorError } from './errors.js';
import { serve } from './serve.js';

try {
  const server = await serve(readConfig(process.env));
  console.log(`Hairline is ready at ${server.app.config.publicUrl}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
