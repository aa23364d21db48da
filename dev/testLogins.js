export const TEST_ACCOUNTS = [
  { email: 'maya@example.com', displayName: 'Maya', role: 'user' },
  { email: 'karim@example.com', displayName: 'Karim', role: 'user' },
  { email: 'noor@example.com', displayName: 'Noor', role: 'moderator' },
];

/**
 * Returns the one-tap logins that the development entries hand to Sign-in.
 *
 * @param {string} inboxUrl Address of the development inbox, which issues the sessions.
 */
export function createTestLogins(inboxUrl) {
  return TEST_ACCOUNTS.map(account => ({
    label: `${account.displayName} (${account.role})`,
    async createSession() {
      const response = await fetch(`${inboxUrl}/sessions/${account.email}`, {
        method: 'POST',
      });
      if (!response.ok) {
        throw new Error(`Test login failed with status ${response.status}`);
      }
      return response.json();
    },
  }));
}
