import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';

/** Serves a single-page app on a free loopback port: a path without a file gets index.html. */
export async function startWebServer(directory) {
  const serveFile = serveStatic(directory);
  const indexPage = await readFile(path.join(directory, 'index.html'));
  const server = createServer((request, response) =>
    serveFile(request, response, () =>
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(indexPage),
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return { port: server.address().port, stop: () => server.close().closeAllConnections() };
}
