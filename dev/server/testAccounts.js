// The logins of the sample household.
const PASSWORD = 'underlid-dev';

export const TEST_ACCOUNTS = [
  { email: 'owner@example.com', password: PASSWORD, description: 'Owns the sample boxes and has Pro' },
  { email: 'editor@example.com', password: PASSWORD, description: 'Can edit two shared boxes' },
  { email: 'viewer@example.com', password: PASSWORD, description: 'Can view two shared boxes' },
];
