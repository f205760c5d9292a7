import {createDirectoryIndex} from '../../../domain/hospitals/search';

const lakeside = {
  id: 'lakeside',
  name: {zh: '市第一人民医院'},
  district: {zh: '湖滨区', en: 'Lakeside'},
};
const canal = {
  id: 'canal',
  name: {zh: '市第二人民医院'},
  district: {zh: '运河区'},
};

const index = createDirectoryIndex(
  [lakeside, canal],
  [
    {
      id: 'zhou',
      name: {zh: '周敏', en: 'Zhou Min'},
      department: {zh: '心内科', en: 'Cardiology'},
      specialty: {zh: '高血压'},
      hospital: lakeside,
    },
    {
      id: 'zeng',
      name: {zh: '曾伟'},
      department: {zh: '骨科'},
      specialty: null,
      hospital: canal,
    },
    {
      id: 'lv',
      name: {zh: '吕岚'},
      department: {zh: '呼吸内科'},
      specialty: {zh: '慢性咳嗽'},
      hospital: canal,
    },
  ],
);

test.each([
  ['心内', ['zhou']],
  ['xin nei ke', ['zhou']],
  ["xin'nei'ke", ['zhou']],
  ['ＸＮＫ', ['zhou']],
  ['cardio', ['zhou']],
  ['高血压', ['zhou']],
  ['周敏医生', ['zhou']],
  ['Dr. Zhou', ['zhou']],
  ['zengwei', ['zeng']],
  ['lülan', ['lv']],
  ['gk', ['zeng']],
  ['内科', ['zhou', 'lv']],
  ['%', []],
])('the query %s finds %j', (query, expectedIds) => {
  expect(index.findDoctorIds(query, '')).toEqual(expectedIds);
});

test.each(['湖滨区', 'Lakeside'])(
  'the district %s excludes other districts',
  district => {
    expect(index.findDoctorIds('内科', district)).toEqual(['zhou']);
  },
);
