import {z} from 'zod';

/** One control of the back office, which the stand-in servers and the in-memory Api both offer. */
export interface BackOfficeEndpoint<
  Input extends z.ZodType = z.ZodType,
  Reply = unknown,
> {
  method: 'get' | 'post';
  path: string;
  input: Input;
  reply?: Reply;
}

export const defineBackOfficeEndpoint =
  <Reply = void>(method: BackOfficeEndpoint['method'], path: string) =>
  <Shape extends z.ZodRawShape>(
    shape: Shape,
  ): BackOfficeEndpoint<z.ZodObject<Shape>, Reply> => ({
    method,
    path,
    input: z.object(shape),
  });

export type BackOfficeClient = <Input extends z.ZodType, Reply>(
  endpoint: BackOfficeEndpoint<Input, Reply>,
  input: z.input<Input>,
) => Promise<Reply>;

export type AddBackOfficeRoute = <Input extends z.ZodType, Reply>(
  endpoint: BackOfficeEndpoint<Input, Reply>,
  handle: (input: z.output<Input>) => NoInfer<Reply> | Promise<NoInfer<Reply>>,
) => void;

export const createBackOfficeClient =
  (baseUrl: string): BackOfficeClient =>
  async ({method, path}, input) => {
    const values = input as Record<string, string>;
    const url =
      baseUrl + path.replace(/:(\w+)/g, (_, name) => values[name] ?? '');
    const response = await (method === 'get'
      ? fetch(`${url}?${new URLSearchParams(values)}`)
      : fetch(url, {
          method,
          headers: {
            'content-type': 'application/json',
            'accept-language': 'en',
          },
          body: JSON.stringify(input),
        }));
    const reply = await response.json();
    if (!response.ok) {
      throw new Error(`${path}: ${reply.reason}`);
    }
    return reply;
  };
