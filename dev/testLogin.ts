/** The account that `npm run dev` makes. Nothing that ships knows it. */
export const TEST_LOGIN = {
  email: 'owner@example.com',
  password: 'walk-up-and-drive',
};
