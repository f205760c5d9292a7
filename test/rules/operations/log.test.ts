import {createLog} from '../../../server/log';

const logError = error => {
  const write = jest.fn();
  createLog('info', {write}).error({error}, 'request failed');
  return write.mock.calls[0][0];
};

test.each(['13800000001', '33990119820315042X', 'chen.jing@mail.example'])(
  'redacts %s from an error and its cause',
  value => {
    const cause = new Error(`invalid input "${value}"`);

    const line = logError(new Error(`<${value}> was rejected`, {cause}));

    expect(line).toContain('invalid input');
    expect(line).not.toContain(value);
  },
);

test('omits the row values that PostgreSQL attaches to an error', () => {
  const fields = {code: '23505', detail: 'Key (name)=(陈静) already exists.'};

  const line = logError(Object.assign(new Error('duplicate key'), fields));

  expect(line).toContain('"code":"23505"');
  expect(line).not.toContain('陈静');
});
