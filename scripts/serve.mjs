// Serves the web export on this computer only, for the journeys and the benchmark.
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';
import { ROOT } from './run.mjs';

const [, , port, folder = 'dist/web'] = process.argv;

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.json': 'application/json',
  '.ttf': 'font/ttf',
};

createServer(async (request, response) => {
  const { pathname } = new URL(request.url, 'http://127.0.0.1');
  const path = pathname === '/' ? '/index.html' : pathname;
  const body = await readFile(join(ROOT, folder, path)).catch(() => null);
  response.writeHead(body ? 200 : 404, {
    'content-type': TYPES[extname(path)] ?? 'application/octet-stream',
  });
  response.end(body);
}).listen(Number(port), '127.0.0.1');
