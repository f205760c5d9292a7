import type {IdentityClaim} from '../../domain/account/schemas';
import type {Account} from '../../server/account';
import {officeAt} from '../office/call';
import {SAMPLE_PEOPLE} from '../samples/people';
import type {Stage} from '../stage/stage';
import {accountOffice} from './office';

/** Test logins: residents who skip the SMS code, but pass the real identity check. */
export const serveResidents = (stage: Stage, account: Account) => {
  const makeResident = async ({phone, fullName, idNumber}: IdentityClaim & {phone: string}) => {
    const {token, userId: id} = await account.signIn(phone, 'zh');
    await account.identity.open({access: 'visitor', id, phone}, {fullName, idNumber}, 'zh');
    await officeAt(stage.url)(accountOffice.finishFaceCheck, {idNumber, passed: true});
    return {token, phone, idNumber, patientId: id};
  };

  stage.serve(accountOffice.makeResident, makeResident);

  return {
    async seed() {
      const seeded = stage.saved<boolean>('seeded residents');
      for (const [name, person] of Object.entries(SAMPLE_PEOPLE)) {
        if (person.verified && !seeded.has(name)) {
          seeded.set(name, true);
          await makeResident(person);
        }
      }
    },
  };
};
