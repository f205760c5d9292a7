/** Qinghe is made up. */
export const SAMPLE_REGION = {
  name: {zh: '清河市', en: 'Qinghe'},
  operator: {zh: '清河市政务服务中心', en: 'Qinghe Government Services Centre'},
  serviceCounter: {
    zh: '市民中心一楼 3 号窗口',
    en: 'Counter 3 at the Civic Centre',
  },
  serviceHotline: '12345',
  insurerHotline: '12393',
  filingNumber: '清ICP备00000000号-1A',
};
