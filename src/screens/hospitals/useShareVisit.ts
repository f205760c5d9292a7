import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../../domain/hospitals/schemas';
import {useDateFormat} from '../../language/useLanguage';
import {useDevices} from '../../shared/services/devices';
import {joinCaption} from '../../shared/utils/joinCaption';
import {formatCheckInCode} from './CheckInCode';
import {useVisitFormatter} from './useVisitFormatter';

/** Shares plain text that is sufficient for a relative without the app. It omits the ID number. */
export const useShareVisit = () => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const formatter = useVisitFormatter();
  const {shareText} = useDevices();
  return ({slot, hospital, patient, location, checkInCode}: Appointment) =>
    shareText(
      t('hospitals.share.text', {
        patient: patient.name,
        day: format(slot.date, 'day'),
        hours: formatter.formatPeriodAndHours(slot),
        hospital: hospital.name,
        department: slot.department,
        doctor: slot.doctor,
        address: joinCaption(hospital.address, location),
        code: formatCheckInCode(checkInCode),
        phone: hospital.phone,
      }),
    );
};
