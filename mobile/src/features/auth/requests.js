/**
 * @param {import('../../api/schema').SignUpRequest} account
 * @returns {Promise<import('../../api/schema').SessionResponse>}
 */
export async function createAccount(client, account) {
  const response = await client.post('/auth/accounts', account);
  return response.data;
}

/**
 * @param {import('../../api/schema').SignInRequest} credentials
 * @returns {Promise<import('../../api/schema').SessionResponse>}
 */
export async function createSession(client, credentials) {
  const response = await client.post('/auth/session', credentials);
  return response.data;
}

/** @see {import('../../api/schema').paths['/auth/session/renewal']['post']} */
export async function renewSession(client) {
  await client.post('/auth/session/renewal');
}

/** @see {import('../../api/schema').paths['/auth/session']['delete']} */
export async function revokeSession(client, token) {
  await client.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
}

/** @see {import('../../api/schema').paths['/auth/email-confirmation/code']['post']} */
export async function sendConfirmationCode(client) {
  await client.post('/auth/email-confirmation/code');
}

/**
 * @param {import('../../api/schema').EmailConfirmationRequest} confirmation
 * @returns {Promise<import('../../api/schema').UserResponse>}
 */
export async function confirmEmail(client, confirmation) {
  const response = await client.post('/auth/email-confirmation', confirmation);
  return response.data;
}

/** @param {import('../../api/schema').PasswordResetCodeRequest} request */
export async function sendResetCode(client, request) {
  await client.post('/auth/password-reset/code', request);
}

/**
 * @param {import('../../api/schema').PasswordResetRequest} reset
 * @returns {Promise<import('../../api/schema').SessionResponse>}
 */
export async function resetPassword(client, reset) {
  const response = await client.post('/auth/password-reset', reset);
  return response.data;
}

/** @param {import('../../api/schema').PasswordChangeRequest} change */
export async function changePassword(client, change) {
  await client.put('/auth/password', change);
}
