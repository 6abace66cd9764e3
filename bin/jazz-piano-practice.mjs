#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const { values } = parseArgs({ options: { port: { type: 'string', default: '4251' } } });
const site = fileURLToPath(new URL('../dist', import.meta.url));

createServer(sirv(site, { single: true, etag: true })).listen(Number(values.port), '127.0.0.1', () => {
  console.log(`Jazz Piano Practice is at http://127.0.0.1:${values.port}`);
});
