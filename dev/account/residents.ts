import type {IdentityClaim} from '../../domain/account/schemas';
import type {Account} from '../../server/account';
import {createBackOfficeClient} from '../backOffice/endpoint';
import {SAMPLE_PEOPLE} from '../samples/people';
import type {FakeServer} from '../fakeServer/fakeServer';
import {accountBackOffice} from './backOffice';

/** Test logins: residents who skip the SMS code, but pass the real identity check. */
export const serveResidents = (fakeServer: FakeServer, account: Account) => {
  const makeResident = async ({
    phone,
    fullName,
    idNumber,
  }: IdentityClaim & {phone: string}) => {
    const {token, userId: id} = await account.signIn(phone, 'zh');
    await account.identity.open(
      {access: 'visitor', id, phone, withdrawnConsents: []},
      {fullName, idNumber},
      'zh',
    );
    await createBackOfficeClient(fakeServer.url)(
      accountBackOffice.finishFaceCheck,
      {idNumber, passed: true},
    );
    return {token, phone, idNumber, patientId: id};
  };

  fakeServer.addRoute(accountBackOffice.makeResident, makeResident);

  return {
    async seed() {
      const seeded =
        fakeServer.createPersistentMap<boolean>('seeded residents');
      for (const [name, person] of Object.entries(SAMPLE_PEOPLE)) {
        if (person.verified && !seeded.has(name)) {
          seeded.set(name, true);
          await makeResident(person);
        }
      }
    },
  };
};
