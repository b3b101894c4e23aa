/**
 * @param {import('../../api/schema').AccountCreate} account
 * @returns {Promise<import('../../api/schema').SessionResponse>}
 */
export async function createAccount(client, account) {
  const response = await client.post('/auth/accounts', account);
  return response.data;
}

/**
 * @param {import('../../api/schema').SessionCreate} credentials
 * @returns {Promise<import('../../api/schema').SessionResponse>}
 */
export async function createSession(client, credentials) {
  const response = await client.post('/auth/session', credentials);
  return response.data;
}

/** @returns {Promise<import('../../api/schema').SessionResponse>} */
export async function renewSession(client) {
  const response = await client.post('/auth/session/renewal');
  return response.data;
}

/** @see {import('../../api/schema').paths['/auth/session']['delete']} */
export async function revokeSession(client) {
  await client.delete('/auth/session');
}

/** @see {import('../../api/schema').paths['/auth/email-confirmation/code']['post']} */
export async function sendConfirmationCode(client) {
  await client.post('/auth/email-confirmation/code');
}

/** @param {import('../../api/schema').EmailConfirmation} confirmation */
export async function confirmEmail(client, confirmation) {
  await client.post('/auth/email-confirmation', confirmation);
}

/** @param {import('../../api/schema').PasswordResetCodeRequest} request */
export async function sendResetCode(client, request) {
  await client.post('/auth/password-reset/code', request);
}

/** @param {import('../../api/schema').PasswordReset} reset */
export async function resetPassword(client, reset) {
  await client.post('/auth/password-reset', reset);
}

/** @param {import('../../api/schema').PasswordChange} change */
export async function changePassword(client, change) {
  await client.put('/auth/password', change);
}
