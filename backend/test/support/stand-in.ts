import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Another party's server, on loopback. `respond({method, path, query, body})` gives `{status, headers, body}`,
 * or nothing to keep the caller waiting. A test may replace `respond`, and reads `requests`.
 */
export async function startStandIn(respond) {
  const server = createServer(async (incoming, outgoing) => {
    const { pathname, searchParams } = new URL(incoming.url, standIn.url);
    const sent = await text(incoming);
    const request = {
      method: incoming.method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      body: sent && JSON.parse(sent),
    };
    standIn.requests.push(request);
    const reply = await standIn.respond(request);
    if (!reply) return;
    outgoing.writeHead(reply.status ?? 200, { 'content-type': 'application/json', ...reply.headers });
    outgoing.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    respond,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return standIn;
}
