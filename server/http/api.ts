import {hash, randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type {z} from 'zod';
import {requireAccess, type Endpoint} from '../../domain/endpoint';
import {LANGUAGES, type Language} from '../../domain/language';
import {createNotFoundError, AppError} from '../../domain/errors';
import {parseInput} from '../../domain/validation';
import type {Resident, Sessions, VerifiedResident} from '../account/sessions';
import {deriveUuid} from '../db/statements';
import type {IdempotencyStore} from './idempotency';
import {requireConsent} from '../../domain/privacy/rules';

interface ResidentByAccess {
  guest: Resident | undefined;
  visitor: Resident;
  verified: VerifiedResident;
}

export interface RequestContext<Caller = VerifiedResident> {
  resident: Caller;
  language: Language;
  /** The same for each repeat under one Idempotency-Key. As a new row's id it makes a retry safe after a crash. */
  requestId: string;
  req: Request;
}

/** A GET handler that caches its serialised JSON can return that Buffer. */
type Handler<C extends Endpoint> = (
  input: z.output<C['input']>,
  context: RequestContext<ResidentByAccess[C['access']]>,
) => Promise<
  z.output<C['output']> | (C['method'] extends 'get' ? Buffer : never)
>;

interface Options {
  /** Replaces the JSON parser, for uploads. */
  bodyParser?: RequestHandler;
  /** The handler deduplicates by `requestId` itself, so no response is stored. */
  handlesIdempotency?: boolean;
  /** Looks up the session although guests may call. */
  optionalAuth?: boolean;
}

const readJson = express.json({limit: '256kb'});

export const getRequestLanguage = (req: Request): Language =>
  req.acceptsLanguages(...LANGUAGES) === 'en' ? 'en' : 'zh';

export const hasRequestBody = ({method}: Endpoint) =>
  method === 'post' || method === 'put';

/** Responses under /auth are never stored, because they can contain a session token. */
export const supportsIdempotencyKey = ({method, path}: Endpoint) =>
  method === 'post' && !path.startsWith('/auth/');

const parseRequest = <C extends Endpoint>(endpoint: C, req: Request) => {
  try {
    const values = req.body ?? req.query;
    return parseInput<C['input']>(endpoint.input, {...values, ...req.params});
  } catch (error) {
    // A malformed path parameter gets the same 404 as an unknown one.
    const fields = error instanceof AppError ? error.details.fields : undefined;
    throw Object.keys(req.params).some(name => fields?.[name])
      ? createNotFoundError()
      : error;
  }
};

const deriveRequestId = (req: Request, resident: Resident, input: unknown) => {
  const key = req.get('Idempotency-Key');
  return key
    ? deriveUuid(
        resident.id,
        key,
        req.path,
        JSON.stringify(input),
        req.file ? hash('sha256', req.file.buffer) : '',
      )
    : undefined;
};

/** The route table. Each route checks access, parses the input, calls its handler and responds. */
export const createApi = (
  sessions: Sessions,
  idempotency: IdempotencyStore,
) => {
  const router = express.Router();
  const endpoints: Endpoint[] = [];

  const addRoute = <C extends Endpoint>(
    endpoint: C,
    handle: Handler<C>,
    {bodyParser = readJson, handlesIdempotency, optionalAuth}: Options = {},
  ) => {
    const readBody = promisify(bodyParser);
    const hasBody = hasRequestBody(endpoint);
    const acceptsIdempotencyKey = supportsIdempotencyKey(endpoint);
    const needsSession = endpoint.access !== 'guest' || optionalAuth;

    endpoints.push(endpoint);
    router[endpoint.method](
      endpoint.path,
      async (req: Request, res: Response) => {
        const resident = needsSession
          ? await sessions.findResident(req)
          : undefined;
        requireAccess(resident?.access ?? 'guest', endpoint.access);
        requireConsent(endpoint.consent, resident?.withdrawnConsents);
        if (hasBody) {
          await readBody(req, res);
          req.body ??= {};
        }
        const input = parseRequest(endpoint, req);
        const idempotentRequestId =
          resident && acceptsIdempotencyKey
            ? deriveRequestId(req, resident, input)
            : undefined;
        const runHandler = async () =>
          handle(input, {
            resident: resident as ResidentByAccess[C['access']],
            language: getRequestLanguage(req),
            requestId: idempotentRequestId ?? randomUUID(),
            req,
          });
        const reply = await (resident &&
        idempotentRequestId &&
        !handlesIdempotency
          ? idempotency.runOnce(
              idempotentRequestId,
              resident.id,
              runHandler,
              () => !res.closed,
            )
          : runHandler());

        res.status(endpoint.status ?? 200);
        if (endpoint.produces || Buffer.isBuffer(reply)) {
          res.type(endpoint.produces ?? 'application/json').send(reply);
        } else {
          res.json(reply);
        }
      },
    );
  };

  return {router, endpoints, addRoute};
};

export type Api = ReturnType<typeof createApi>;
