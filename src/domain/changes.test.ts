import { getChangedFields } from './changes';

test('a new array with the same items is not a change', () => {
  const initialValues = { name: 'Maya', allergies: ['latex'] };

  expect(getChangedFields(initialValues, { name: 'Mia', allergies: ['latex'] })).toEqual({
    name: 'Mia',
  });
});
