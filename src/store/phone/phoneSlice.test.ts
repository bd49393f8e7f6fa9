import {permissionAnswered, permissionChecked, phoneSlice} from './phoneSlice';

const blocked = phoneSlice.reducer(
  undefined,
  permissionAnswered({name: 'bluetooth', status: 'blocked'}),
);

test.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
] as const)(
  'a check that says %s of a blocked permission leaves it %s',
  (status, expected) => {
    const phone = phoneSlice.reducer(
      blocked,
      permissionChecked({name: 'bluetooth', status}),
    );
    expect(phone.permissions.bluetooth).toBe(expected);
  },
);
