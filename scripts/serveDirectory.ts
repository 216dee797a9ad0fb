import { once } from 'node:events';
import { createServer } from 'node:http';

import handleRequest from 'serve-handler';

interface StaticServer {
  url: string;
  close: () => void;
}

/** Serves `directory` on the loopback interface. Port 0 selects a free port. */
export async function serveDirectory(directory: string, port = 0): Promise<StaticServer> {
  const server = createServer(
    (request, response) => void handleRequest(request, response, { public: directory }),
  );
  await once(server.listen(port, 'localhost'), 'listening');

  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new Error(`Expected a TCP address, received ${address}`);
  return {
    url: `http://localhost:${address.port}`,
    close: () => server.close().closeAllConnections(),
  };
}
