import { VITE_OPTIONS } from './servers';

/** Set SKIP_PREVIEW_BUILD to reuse the last build when only a test has changed. */
export default async function buildPreview() {
  if (process.env.SKIP_PREVIEW_BUILD) {
    return;
  }
  const { build } = await import('vite');
  await build(VITE_OPTIONS);
}
