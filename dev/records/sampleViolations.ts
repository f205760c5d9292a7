import type {HolderViolation} from '../../domain/records/responses';
import {addDays, type LocalDate} from '../../domain/time';
import {createSeededRandom} from '../samples/random';

/** No city issues 浙Q plates. */
export const SAMPLE_VEHICLES = [
  {plate: '浙Q8K326', vinLast6: '047291', violationCount: 4},
  {plate: '浙QD20518', vinLast6: 'A63105', violationCount: 0},
];

const OFFENCES = [
  {
    offence: {zh: '不按信号灯指示通行', en: 'Running a red light'},
    fineFen: 20_000,
    points: 6,
  },
  {
    offence: {zh: '未礼让斑马线行人', en: 'Not giving way at a crossing'},
    fineFen: 10_000,
    points: 3,
  },
  {
    offence: {zh: '违反规定停放', en: 'Parking where prohibited'},
    fineFen: 15_000,
    points: 0,
  },
  {
    offence: {zh: '违反禁止标线指示', en: 'Crossing a solid line'},
    fineFen: 5000,
    points: 1,
  },
] as const;

const PLACES = [
  {zh: '运河路与人民路交叉口', en: 'Canal Road at Renmin Road'},
  {zh: '湖滨大道 128 号', en: '128 Lakeside Avenue'},
  {zh: '东站北路', en: 'East Station North Road'},
  {zh: '学院路图书馆路段', en: 'College Road, by the library'},
];

const UNHANDLED_COUNT = 2;

export const generateViolations = (
  plate: string,
  violationCount: number,
  registeredOn: LocalDate,
): HolderViolation[] => {
  const random = createSeededRandom(plate);
  return Array.from({length: violationCount}, (_, index) => {
    const date = addDays(registeredOn, -index * 45 - random.between(3, 40));
    return {
      ...(OFFENCES[index] ?? random.pick(OFFENCES)),
      id: `${plate}-${index}`,
      date: `${date}T${random.between(10, 21)}:${random.between(10, 59)}:00+08:00`,
      place: random.pick(PLACES),
      handled: index >= UNHANDLED_COUNT,
    };
  });
};
