import {sortByUrgency} from '../../../src/screens/home/upNextItem';

test('items are ordered: hold, supplement, visit, draft, bus', () => {
  const items = ['bus', 'visit', 'draft', 'unpaid_hold', 'supplement'].map(
    kind => ({kind}),
  );

  expect(sortByUrgency(items).map(({kind}) => kind)).toEqual([
    'unpaid_hold',
    'supplement',
    'visit',
    'draft',
    'bus',
  ]);
});

test('items of the same kind keep their order', () => {
  const items = [
    {id: 'monday', kind: 'visit'},
    {id: 'hold', kind: 'unpaid_hold'},
    {id: 'friday', kind: 'visit'},
  ];

  expect(sortByUrgency(items).map(({id}) => id)).toEqual([
    'hold',
    'monday',
    'friday',
  ]);
});
