/**
 * Returns the `fill`, `onFill`, `text` and `subtle` colours of a tone.
 *
 * @param {'default' | 'muted' | 'disabled' | 'brand' | 'success' | 'warning' | 'danger'} tone
 */
export function getToneColors({ color }, tone) {
  if (tone in color.fg) {
    return {
      fill: color.fg[tone],
      onFill: color.fg.inverse,
      text: color.fg[tone],
      subtle: color.bg.control,
    };
  }
  return color[tone];
}
