const SAMPLE_PHOTO_SIZE = 640;

function attachUri(file) {
  return Object.assign(file, { uri: URL.createObjectURL(file) });
}

/** Builds a file from values that Playwright can pass to the page: `text` or `base64`. */
export function createLocalFile({ name, type, text, base64 }) {
  const content = text ?? Uint8Array.from(window.atob(base64), byte => byte.charCodeAt(0));
  return attachUri(new File([content], name, { type }));
}

export function openFileDialog(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(attachUri(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Draws a head and shoulders, as the front camera would see. */
export async function createSamplePhoto() {
  const canvas = new window.OffscreenCanvas(SAMPLE_PHOTO_SIZE, SAMPLE_PHOTO_SIZE);
  const context = canvas.getContext('2d');
  context.fillStyle = 'teal';
  context.fillRect(0, 0, SAMPLE_PHOTO_SIZE, SAMPLE_PHOTO_SIZE);
  context.fillStyle = 'bisque';
  context.arc(320, 260, 120, 0, 2 * Math.PI);
  context.moveTo(320, 660);
  context.arc(320, 660, 250, 0, 2 * Math.PI);
  context.fill();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return attachUri(new File([blob], 'photo.jpg', { type: blob.type }));
}
