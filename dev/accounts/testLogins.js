/** The accounts that seedAccounts creates on the Auth emulator. */
export const TEST_LOGINS = [
  {
    role: 'operator',
    userId: 'test-operator',
    email: 'operator@example.com',
    password: 'operator-password',
    timetableAccount: { id: 'sample-transit', label: 'Sample Transit' },
  },
  {
    role: 'surveyor',
    userId: 'test-surveyor',
    email: 'surveyor@example.com',
    password: 'surveyor-password',
  },
];
