import {z} from 'zod';
import {yuanToFen} from '../../../domain/money';
import {createAppDocument} from '../../../server/openapi/appDocument';
import {
  createPartnerDocument,
  findPartnerContracts,
} from '../../../server/openapi/partnerDocument';

const getJsonSchema = ({content}) => content['application/json'].schema;

describe('app document', () => {
  const describeEndpoint = (method, overrides?) =>
    createAppDocument([
      {
        summary: 'One order',
        method,
        path: '/orders/:id',
        access: 'verified',
        input: z.object({id: z.string(), note: z.string()}),
        output: z.object({totalFen: z.int()}),
        ...overrides,
      },
    ]).paths['/orders/{id}'][method];

  test('splits the input of a GET into path and query parameters', () => {
    const parameters = describeEndpoint('get').parameters.filter(
      ({name}) => name,
    );

    expect(parameters).toMatchObject([
      {name: 'id', in: 'path'},
      {name: 'note', in: 'query'},
    ]);
  });

  test('omits path parameters from the body of a POST', () => {
    const {requestBody} = describeEndpoint('post');

    expect(getJsonSchema(requestBody).required).toEqual(['note']);
  });

  test('describes an upload as multipart', () => {
    const {content} = describeEndpoint('post', {filePart: 'file'}).requestBody;

    expect(content['multipart/form-data'].schema.required).toEqual([
      'note',
      'file',
    ]);
  });

  test.each([
    ['guest', []],
    ['visitor', [{session: []}]],
  ])('describes the security of %s access', (access, expected) => {
    expect(describeEndpoint('get', {access}).security).toEqual(expected);
  });
});

describe('partner documents', () => {
  const message = {
    type: 'fine.query',
    summary: 'The amount due',
    data: z.object({cardNo: z.string()}),
    reply: z.object({due: yuanToFen}),
  };
  const adapter = {
    toLibrary: {queryFine: message},
    fromLibrary: {fineChanged: {...message, type: 'fine.changed'}},
    toFineRow: () => {},
    timeout: 1000,
  };

  test('pairs the toX and fromX exports of an adapter and ignores the rest', () => {
    expect(findPartnerContracts([adapter])).toMatchObject([
      {
        name: 'Library',
        outbound: [{type: 'fine.query'}],
        inbound: [{type: 'fine.changed'}],
      },
    ]);
  });

  test('describes a reply in its wire format', () => {
    const {webhooks} = createPartnerDocument(
      findPartnerContracts([adapter])[0],
    );

    const schema = getJsonSchema(webhooks['fine.query'].post.responses[200]);

    expect(schema.properties.due.type).toBe('string');
  });
});
