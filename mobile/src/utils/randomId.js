function getRandomHexDigit(minimum, valueCount) {
  return (minimum + Math.floor(Math.random() * valueCount)).toString(16);
}

/**
 * Creates a version 4 UUID for request and installation ids. Hermes has no
 * `crypto`, so the value is unique but must not be used as a secret.
 */
export function createRandomId() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'
    .replace(/x/g, () => getRandomHexDigit(0, 16))
    .replace('y', () => getRandomHexDigit(8, 4));
}
