import {hasRequestBody} from '../../../server/http/api';
import {
  BAD_BODIES,
  BAD_BODY_HEADERS,
  BAD_HEADERS,
  insertPlaceholder,
  listPaths,
  MALFORMED_URL_VALUES,
  PLACEHOLDER,
  replacePlaceholder,
  selectJsonValues,
  selectTextValues,
} from './badValues';
import {buildRequest, encodeMultipart, MULTIPART_BOUNDARY} from './httpClient';

const mutateTextField = (endpoint, input, field) => {
  const template = buildRequest(endpoint, insertPlaceholder(input, [field]));
  const label = `${endpoint.path} ${field}`;
  const rawValues = [
    ...MALFORMED_URL_VALUES,
    `1&${field}=2`,
    `1&${field}[__proto__][isPolluted]=1&__proto__=1`,
  ];
  return [
    ...selectTextValues(endpoint.input, input, field, label).map(text =>
      buildRequest(endpoint, {...input, [field]: text}),
    ),
    ...rawValues.map(rawValue => ({
      ...template,
      path: template.path.replace(PLACEHOLDER, rawValue),
    })),
  ];
};

const mutateJsonField = (endpoint, input, field) =>
  listPaths({[field]: input[field]}).flatMap(path => {
    const template = buildRequest(endpoint, insertPlaceholder(input, path));
    const label = `${endpoint.path} ${path}`;
    return selectJsonValues(endpoint.input, input, path, label).map(json => ({
      ...template,
      body: replacePlaceholder(template.body, json),
    }));
  });

const listBadMultipartBodies = ({materialName, file}) => {
  const namePart = ['materialName', materialName];
  const filePart = ['file', file];
  const validBody = encodeMultipart([namePart, filePart]);
  const badFieldNames = [
    ...['', 'materialName', 'materialName[a]', 'a[4294967294]', 'a\0'],
    ...['__proto__[isPolluted]', `a${'[a]'.repeat(3000)}`],
  ];
  return [
    ...[10, 70, 200, -10].map(end => validBody.subarray(0, end)),
    `--${MULTIPART_BOUNDARY}\r\n\0: \r\n\r\n\r\n--${MULTIPART_BOUNDARY}--`,
    ...[
      [filePart],
      [namePart, filePart, filePart],
      [namePart, ['', file]],
      [namePart, ['__proto__', file]],
      [namePart, ['file', 'text']],
      [namePart, ['file', Buffer.alloc(0)]],
      [namePart, ['file', file.subarray(0, file.length / 2)]],
      [...Array(1000).fill(namePart), filePart],
      ...badFieldNames.map(name => [namePart, [name, 'text'], filePart]),
    ].map(encodeMultipart),
  ];
};

/** Requests that each differ from the valid request for `input` in one field, header set or body. */
export const generateBadRequests = (endpoint, input) => {
  const validRequest = buildRequest(endpoint, input);
  const hasBody = hasRequestBody(endpoint);
  const isJsonField = field =>
    hasBody && !endpoint.filePart && !endpoint.path.includes(`:${field}`);
  const headerSets = [...(hasBody ? BAD_BODY_HEADERS : []), ...BAD_HEADERS];
  const bodies = [
    ...(hasBody ? BAD_BODIES : []),
    ...(endpoint.filePart ? listBadMultipartBodies(input) : []),
  ];

  return [
    ...Object.keys(endpoint.input.shape).flatMap(field =>
      isJsonField(field)
        ? mutateJsonField(endpoint, input, field)
        : mutateTextField(endpoint, input, field),
    ),
    ...headerSets.map(headers => ({
      ...validRequest,
      headers: {...validRequest.headers, ...headers},
    })),
    ...bodies.map(body => ({...validRequest, body})),
  ];
};
