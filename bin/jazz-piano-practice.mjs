#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const { values } = parseArgs({ options: { port: { type: 'string', default: '4251' } } });
const address = `http://127.0.0.1:${values.port}`;
const site = fileURLToPath(new URL('../dist', import.meta.url));

createServer(sirv(site, { single: true, etag: true }))
  .on('error', (error) => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${values.port} is taken. If the app is already running, open ${address}.
` + 'Another --port works too, but a browser keeps separate practice for each address.'
        : error.message,
    );
    process.exitCode = 1;
  })
  .listen(Number(values.port), '127.0.0.1', () => console.log(`Jazz Piano Practice is at ${address}`));
