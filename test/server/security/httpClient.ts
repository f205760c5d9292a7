import {once} from 'node:events';
import {request} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {getPartnerKeys} from '../../../dev/fakeServer/environment';
import {hasRequestBody} from '../../../server/http/api';
import {createSignedHeaders} from '../../../server/upstream/signing';

export const MULTIPART_BOUNDARY = 'test-boundary';

/** Sends the path, headers and body unchanged, which `fetch` would normalise or reject. */
export const sendRequest = async (
  baseUrl,
  {method, path, headers = {}, body, token},
) => {
  const outgoing = request(baseUrl, {
    method,
    path,
    headers: {
      'accept-language': 'en',
      'content-length': Buffer.byteLength(body ?? ''),
      ...(token && {authorization: `Bearer ${token}`}),
      ...headers,
    },
  }).end(body);
  const [response] = await once(outgoing, 'response');
  const text = await readText(response);
  const isJson = response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode,
    text,
    json: isJson ? JSON.parse(text) : undefined,
  };
};

/** Encodes `[name, value]` pairs. A Buffer value becomes a file. */
export const encodeMultipart = parts =>
  Buffer.concat(
    [
      ...parts.flatMap(([name, value]) => [
        `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`,
        Buffer.isBuffer(value) ? '; filename="photo.jpg"\r\n\r\n' : '\r\n\r\n',
        value,
        '\r\n',
      ]),
      `--${MULTIPART_BOUNDARY}--\r\n`,
    ].map(chunk => Buffer.from(chunk)),
  );

/** Distributes `input` over the path and the query or body, as `endpoint` declares. */
export const buildRequest = (endpoint, input) => {
  const {method} = endpoint;
  const fields = {...input};
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) => {
    delete fields[name];
    return encodeURIComponent(input[name]);
  });
  if (!hasRequestBody(endpoint)) {
    return {method, path: `${path}?${new URLSearchParams(fields)}`};
  }
  const [contentType, body] = endpoint.filePart
    ? [
        `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`,
        encodeMultipart(Object.entries(fields)),
      ]
    : ['application/json', JSON.stringify(fields)];
  return {method, path, body, headers: {'content-type': contentType}};
};

export const buildPartnerRequest = (partnerId, body) => ({
  method: 'post',
  path: `/partners/${partnerId}`,
  headers: createSignedHeaders(getPartnerKeys(partnerId), body),
  body,
});
