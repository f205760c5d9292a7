import type {Period} from '../../domain/hospitals/schemas';
import type {LocalDate} from '../../domain/time';
import {createSeededRandom} from '../samples/random';
import type {SampleDepartment} from './samples';

export const CLINIC_HOURS = {
  am: {from: '08:00', to: '12:00'},
  pm: {from: '13:30', to: '17:00'},
};

export interface SampleClinic {
  code: string;
  departmentCode: string;
  doctorCode: string;
  date: LocalDate;
  period: Period;
  feeFen: number;
  capacity: number;
}

/** A department's clinics on one day. Sundays are closed, and senior doctors are often full or nearly so. */
export const generateClinics = (
  hospitalId: string,
  {code: departmentCode, doctors}: SampleDepartment,
  date: LocalDate,
): SampleClinic[] =>
  new Date(date).getUTCDay() === 0
    ? []
    : doctors.flatMap(({code: doctorCode, feeFen, maxCapacity}) =>
        (['am', 'pm'] as const).flatMap(period => {
          const code = `${doctorCode}-${date}-${period}`;
          const random = createSeededRandom(`${hospitalId} ${code}`);
          const isSenior = maxCapacity < 20;
          const capacity = isSenior
            ? Math.max(0, random.between(-2, maxCapacity))
            : random.between(8, maxCapacity);
          return isSenior && random.chance(period === 'am' ? 0.4 : 0.7)
            ? []
            : [
                {
                  code,
                  departmentCode,
                  doctorCode,
                  date,
                  period,
                  feeFen,
                  capacity,
                },
              ];
        }),
      );
