import {z} from 'zod';
import {createUnauthenticatedError, createUnverifiedError} from './errors';
import type {ConsentKind} from './privacy/schemas';

/** Guests have no session; visitors have one but are not verified. */
export type Access = 'guest' | 'visitor' | 'verified';

/** Declares one endpoint. The server's route, the app's client and the OpenAPI document are derived from it. */
export interface Endpoint {
  summary: string;
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  access: Access;
  /** The request is rejected after the user has withdrawn this consent. */
  consent?: ConsentKind;
  /** Path parameters together with the query (GET, DELETE) or the body. */
  input: z.ZodObject;
  output: z.ZodType;
  status?: 201 | 204;
  /** The body is multipart, with this part holding a file. */
  filePart?: string;
  /** The reply's media type, where it is not JSON. */
  produces?: string;
}

export type EndpointGroup = Record<string, Endpoint>;

export const rowId = z.guid();
export const noInput = z.object({});
export const byId = z.object({id: rowId});
export const noContent = {output: z.void(), status: 204} as const;

export const MAX_PAGE_ROWS = 100;

export const pageRequest = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_ROWS).default(50),
});
export type PageRequest = z.output<typeof pageRequest>;

export const createListSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), nextCursor: z.string().optional()});

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

const RANK: Record<Access, number> = {guest: 0, visitor: 1, verified: 2};

export const getAccessLevel = (
  user: {verification: string} | undefined,
): Access => {
  if (!user) {
    return 'guest';
  }
  return user.verification === 'verified' ? 'verified' : 'visitor';
};

export const hasAccess = (
  grantedAccess: Access,
  requiredAccess: Access,
): boolean => RANK[grantedAccess] >= RANK[requiredAccess];

export const requireAccess = (
  grantedAccess: Access,
  requiredAccess: Access,
): void => {
  if (!hasAccess(grantedAccess, requiredAccess)) {
    throw grantedAccess === 'guest'
      ? createUnauthenticatedError()
      : createUnverifiedError();
  }
};
