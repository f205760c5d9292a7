import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {listenOnLoopback} from '../../../dev/fakeServer/listen';

const readBody = async stream => Buffer.concat(await stream.toArray());

export const forwardRequest = async (baseUrl, {path, body, ...options}) => {
  const outgoing = createRequest(baseUrl + path, options);
  // An error after the response has started also rejects `readBody`.
  outgoing.on('error', () => {});
  const [incoming] = await once(outgoing.end(body), 'response');
  return {
    status: incoming.statusCode,
    headers: incoming.headers,
    body: await readBody(incoming),
  };
};

/**
 * A buffering proxy. The connection is reset if `handleRequest` throws or returns no response.
 * Its second argument is a signal that aborts when the caller disconnects early.
 */
export const startHttpProxy = (port, handleRequest) =>
  listenOnLoopback(port, async (req, res) => {
    const disconnection = new AbortController();
    res.once('close', () => res.writableEnded || disconnection.abort());
    const {method, url: path, headers} = req;
    const response = await readBody(req)
      .then(body =>
        handleRequest({method, path, headers, body}, disconnection.signal),
      )
      .catch(() => undefined);
    if (response) {
      res.writeHead(response.status, response.headers).end(response.body);
    } else {
      res.destroy();
    }
  });
