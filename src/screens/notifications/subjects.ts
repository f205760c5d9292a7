import type {Subject} from '../../../domain/notifications/schemas';
import type {IconName} from '../../components/Icon';
import {PROFILE} from '../../routes/account';
import {APPOINTMENT, WAITLIST} from '../../routes/hospitals';
import {APPLICATION} from '../../routes/matters';
import {RECEIPT} from '../../routes/payments';
import type {Route} from '../../routes/route';

export const SUBJECT_ICONS: Record<Subject['type'], IconName> = {
  application: 'file-document-outline',
  appointment: 'calendar-check-outline',
  waitlist: 'account-clock-outline',
  payment: 'receipt-text-outline',
  account: 'shield-account-outline',
};

export const getSubjectRoute = ({type, id}: Subject): Route => {
  switch (type) {
    case 'application':
      return {...APPLICATION, params: {id}} satisfies typeof APPLICATION;
    case 'appointment':
      return {...APPOINTMENT, params: {id}} satisfies typeof APPOINTMENT;
    case 'payment':
      return {...RECEIPT, params: {id}} satisfies typeof RECEIPT;
    case 'waitlist':
      return WAITLIST;
    case 'account':
      // Profile is open to guests, but it shows the account's state only with a session.
      return {...PROFILE, access: 'visitor'};
  }
};
