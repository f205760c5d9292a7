export const home = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  greetingByName: '{{greeting}}, {{name}}',
  tiles: {
    matters: 'Services',
    hospitals: 'Hospital',
    records: 'My Records',
    bills: 'Pay Bills',
    buses: 'Buses',
  },
  tileCaptions: {matters: 'Apply and track online', hospitals: 'Book a doctor'},
  upNext: 'Up next',
};
