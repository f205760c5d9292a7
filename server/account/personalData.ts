import {maskIdNumber} from '../../domain/account/idNumber';
import type {PersonalDataHandler} from '../privacy/privacy';
import type {CoreServices} from '../services';
import {readProfile} from './profile';
import {queryChecks, toIdentityCheck} from './rows';

export const createAccountDataHandler = (
  services: CoreServices,
): PersonalDataHandler => ({
  async export({id}, language) {
    const {user} = await readProfile(services, id, language);
    const checks = await queryChecks(services.db)
      .where({user_id: id})
      .orderBy('sequence');
    return {
      user,
      identityChecks: checks.map(check => ({
        fullName: check.full_name,
        idNumberMasked: maskIdNumber(
          services.vault.decrypt(check.id_encrypted),
        ),
        ...toIdentityCheck(check),
      })),
    };
  },

  async onConsentWithdrawn(trx, {id}, kind) {
    if (kind === 'face_check') {
      await queryChecks(trx).where({user_id: id}).delete();
    }
    if (kind === 'privacy_notice') {
      await trx('sessions').where({user_id: id}).delete();
    }
  },

  /** Checks that other accounts opened with this ID number store the person's name too. */
  async erase(trx, resident) {
    if (resident.access === 'verified') {
      await queryChecks(trx).where({id_hash: resident.idHash}).delete();
    }
  },
});
