import type {Account} from '../../server/account';
import {createHttpApi} from '../../src/network/httpApi';
import {createBackOfficeClient} from '../backOffice/endpoint';
import type {FakeServer} from '../fakeServer/fakeServer';
import {SAMPLE_PEOPLE} from '../samples/people';
import {accountBackOffice, type Person} from './backOffice';

/** Test logins: residents who skip the SMS code, but pass the real identity check. */
export const mountResidentFactory = (
  fakeServer: FakeServer,
  account: Account,
) => {
  const api = createHttpApi(fakeServer.apiUrl);
  const callBackOffice = createBackOfficeClient(fakeServer.url);

  const createResident = async ({phone, fullName, idNumber}: Person) => {
    const {token, userId} = await account.signIn(phone, 'zh');
    await api.account.openCheck({fullName, idNumber}, {token});
    await callBackOffice(accountBackOffice.finishFaceCheck, {
      idNumber,
      passed: true,
    });
    await api.privacy.giveConsent({kind: 'health_data'}, {token});
    return {token, phone, idNumber, patientId: userId};
  };

  fakeServer.addRoute(accountBackOffice.createResident, createResident);

  return {
    async seed() {
      const seededNames =
        fakeServer.createPersistentMap<boolean>('seeded residents');
      for (const [name, person] of Object.entries(SAMPLE_PEOPLE)) {
        if (person.verified && !seededNames.has(name)) {
          seededNames.set(name, true);
          await createResident(person);
        }
      }
    },
  };
};
