/** Returns `apiUrl`. A release sends session tokens to it, so it must be HTTPS there. */
export function validateApiUrl(apiUrl, { isRelease }) {
  if (!apiUrl) {
    throw new Error('API_URL is not set; copy mobile/.env.example to mobile/.env');
  }
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL=${apiUrl} must start with https:// in a release build`);
  }
  return apiUrl;
}
