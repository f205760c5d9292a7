import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';

interface Meta extends Record<string, unknown> {
  /** The data is stored on the phone, to render immediately and offline. */
  persisted?: boolean;
  /** The stored data is read when first used, not at startup. Set by `useOnDemandQuery`. */
  restoreOnDemand?: boolean;
  /** The user did not start the request, so a 401 or 403 must not redirect. */
  background?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: Meta;
    mutationMeta: Meta;
  }
}

/** Options for a query whose data is stored on the phone and restored at startup. */
export const PERSISTED = {meta: {persisted: true}, gcTime: Infinity};

/** The query `[RESTORATION_KEY, ...queryKey]` hydrates `queryKey` from storage. */
export const RESTORATION_KEY = 'restoration';

export const createQueryClient = (
  onForegroundError: (error: unknown) => void,
) =>
  new QueryClient({
    defaultOptions: {
      // A failure is displayed immediately, with a retry button.
      queries: {retry: false},
      // An offline mutation fails immediately instead of being queued.
      mutations: {networkMode: 'always'},
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        // One query can have both foreground and background observers.
        if (query.observers.some(({options}) => !options.meta?.background)) {
          onForegroundError(error);
        }
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, _input, _context, {meta}) => {
        if (!meta?.background) {
          onForegroundError(error);
        }
      },
    }),
  });
