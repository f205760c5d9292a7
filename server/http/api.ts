import {hash, randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type {z} from 'zod';
import {requireAccess, type Call} from '../../domain/call';
import {LANGUAGES, type Language} from '../../domain/language';
import {notFound, Refusal} from '../../domain/refusal';
import {parseInput} from '../../domain/validation';
import type {Resident, Sessions, VerifiedResident} from '../account/sessions';
import {derivedId} from '../db/statements';
import type {FirstReplies} from './firstReplies';

interface ResidentAt {
  guest: Resident | undefined;
  visitor: Resident;
  verified: VerifiedResident;
}

export interface Caller<Who = VerifiedResident> {
  resident: Who;
  language: Language;
  /** The same for each repeat under one Idempotency-Key. As a new row's id it makes a retry safe after a crash. */
  requestId: string;
  req: Request;
}

type Handler<C extends Call> = (
  input: z.output<C['input']>,
  caller: Caller<ResidentAt[C['access']]>,
) => Promise<z.output<C['output']>>;

interface Options {
  /** Replaces the JSON parser, for uploads. */
  readBody?: RequestHandler;
  /** The handler answers repeats itself, by `requestId`, so no reply is stored. */
  repeatsItself?: boolean;
  /** Looks up the session although guests may call. */
  knowsGuests?: boolean;
}

const readJson = express.json({limit: '256kb'});

export const languageOf = (req: Request): Language =>
  req.acceptsLanguages(...LANGUAGES) === 'en' ? 'en' : 'zh';

const inputOf = <C extends Call>(call: C, req: Request) => {
  try {
    const given = req.body ?? req.query;
    return parseInput<C['input']>(call.input, {...given, ...req.params});
  } catch (error) {
    // A malformed id names nothing, like any other unknown id.
    const fields = error instanceof Refusal ? error.details.fields : undefined;
    throw Object.keys(req.params).some(name => fields?.[name])
      ? notFound()
      : error;
  }
};

const repeatId = (req: Request, resident: Resident, input: unknown) => {
  const key = req.get('Idempotency-Key');
  return key && req.method === 'POST' && !req.path.startsWith('/auth/')
    ? derivedId(
        resident.id,
        key,
        req.path,
        JSON.stringify(input),
        req.file ? hash('sha256', req.file.buffer) : '',
      )
    : undefined;
};

/** The route table. Each route checks access, parses, calls its handler and answers. */
export const createApi = (sessions: Sessions, firstReplies: FirstReplies) => {
  const router = express.Router();
  const calls: Call[] = [];

  const serve = <C extends Call>(
    call: C,
    handle: Handler<C>,
    {readBody = readJson, repeatsItself, knowsGuests}: Options = {},
  ) => {
    const read = promisify(readBody);
    const hasBody = call.method === 'post' || call.method === 'put';
    const needsSession = call.access !== 'guest' || knowsGuests;

    calls.push(call);
    router[call.method](call.path, async (req: Request, res: Response) => {
      const resident = needsSession ? await sessions.holder(req) : undefined;
      requireAccess(resident?.access ?? 'guest', call.access);
      if (hasBody) {
        await read(req, res);
        req.body ??= {};
      }
      const input = inputOf(call, req);
      const repeatable = resident && repeatId(req, resident, input);
      const answer = () =>
        handle(input, {
          resident: resident as ResidentAt[C['access']],
          language: languageOf(req),
          requestId: repeatable ?? randomUUID(),
          req,
        });
      const reply = await (repeatable && !repeatsItself
        ? firstReplies.once(repeatable, resident.id, answer)
        : answer());

      res.status(call.status ?? 200);
      if (call.produces) {
        res.type(call.produces).send(reply);
      } else {
        res.json(reply);
      }
    });
  };

  return {router, calls, serve};
};

export type Api = ReturnType<typeof createApi>;
