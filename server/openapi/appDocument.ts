import {z} from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import type {Access, Endpoint} from '../../domain/endpoint';
import {LANGUAGES} from '../../domain/language';
import {hasRequestBody, supportsIdempotencyKey} from '../http/api';
import {version} from '../package.json';
import {describeError, DOCUMENT_OPTIONS, toJsonContent} from './common';

const PATH_PARAMETER = /:(\w+)/g;

const DESCRIPTION = `The API that the Linban phone app calls.

Amounts are integer fen and their names end in \`Fen\`. Dates are regional (UTC+8). \
A list is \`{items, nextCursor?}\`; pass \`nextCursor\` as \`cursor\` for the next page.`;

const ACCESS_DESCRIPTIONS: Record<Access, string> = {
  guest: 'Needs no session.',
  visitor: 'Needs a session.',
  verified: 'Needs the session of a verified resident.',
};

const commonHeaders = z.object({
  'Accept-Language': z
    .enum(LANGUAGES)
    .optional()
    .meta({param: {id: 'AcceptLanguage'}, description: 'Defaults to `zh`'}),
});

const idempotentHeaders = commonHeaders.extend({
  'Idempotency-Key': z
    .string()
    .optional()
    .meta({
      param: {id: 'IdempotencyKey'},
      description:
        'A repeat of the same request by the same user gets its first successful response',
    }),
});

const binaryFile = z.string().meta({format: 'binary'});

const describeRequest = (endpoint: Endpoint) => {
  const segments = endpoint.path.split('/');
  const fields = Object.entries(endpoint.input.shape);
  const isInPath = (name: string) => segments.includes(`:${name}`);
  const path = z.object(
    Object.fromEntries(fields.filter(([name]) => isInPath(name))),
  );
  const otherFields = z.object(
    Object.fromEntries(fields.filter(([name]) => !isInPath(name))),
  );
  const header = supportsIdempotencyKey(endpoint)
    ? idempotentHeaders
    : commonHeaders;

  if (!hasRequestBody(endpoint)) {
    return {requestParams: {path, header, query: otherFields}};
  }
  if (endpoint.filePart) {
    const schema = otherFields.extend({[endpoint.filePart]: binaryFile});
    return {
      requestParams: {path, header},
      requestBody: {required: true, content: {'multipart/form-data': {schema}}},
    };
  }
  return {
    requestParams: {path, header},
    ...(Object.keys(otherFields.shape).length > 0 && {
      requestBody: {required: true, content: toJsonContent(otherFields)},
    }),
  };
};

const describeSuccess = ({status, produces, output}: Endpoint) => {
  if (status === 204) {
    return {description: 'No content'};
  }
  return {
    description: 'Success',
    content: produces ? {[produces]: {}} : toJsonContent(output),
  };
};

const failure = {
  id: 'Failure',
  ...describeError(
    '400 invalid input, with `fields`; 401 no session; 403 not verified or consent withdrawn; ' +
      '404 missing or another user’s; 409 and 422 rejected by a rule; 413 too large; ' +
      '423 locked, with `unlockAt`; 429 rate limited, with `Retry-After`; ' +
      '503 a partner or the database is unavailable',
  ),
};

const describeOperation = (endpoint: Endpoint): ZodOpenApiOperationObject => ({
  summary: endpoint.summary,
  description:
    ACCESS_DESCRIPTIONS[endpoint.access] +
    (endpoint.consent
      ? ` Rejected once the \`${endpoint.consent}\` consent is withdrawn.`
      : ''),
  tags: endpoint.path.split('/').slice(1, 2),
  security: endpoint.access === 'guest' ? [] : [{session: []}],
  ...describeRequest(endpoint),
  responses: {
    [endpoint.status ?? 200]: describeSuccess(endpoint),
    default: failure,
  },
});

/** The OpenAPI document of a route table. */
export const createAppDocument = (endpoints: Endpoint[]) => {
  const paths: ZodOpenApiPathsObject = {};
  const sortedEndpoints = endpoints.toSorted((left, right) =>
    left.path.localeCompare(right.path, 'en'),
  );
  for (const endpoint of sortedEndpoints) {
    const path = endpoint.path.replace(PATH_PARAMETER, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method]: describeOperation(endpoint),
    };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: {title: 'Linban app API', version, description: DESCRIPTION},
      paths,
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
    DOCUMENT_OPTIONS,
  );
};
