import {
  LARGE_HISTORY,
  recordsBackOffice,
} from '../../../dev/records/backOffice';
import {setUpServer} from '../../support/backends';

const server = setUpServer();

test.each([
  ['/records/medical-insurance', 'gzip'],
  ['/me', null],
])('the Content-Encoding of %s is %s', async (path, expectedEncoding) => {
  const {token, idNumber} = await server.createResident();
  await server.callBackOffice(recordsBackOffice.setHistorySize, {
    idNumber,
    ...LARGE_HISTORY,
  });

  const response = await fetch(server.apiUrl + path, {
    headers: {Authorization: `Bearer ${token}`, 'Accept-Encoding': 'gzip'},
  });
  await response.json();

  expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
});
