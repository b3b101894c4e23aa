import tokens from './tokens.json';

/** Colours that are the same in both schemes, such as those of QR codes and over covers. */
const fixedColors = {
  black: '#000000',
  white: '#FFFFFF',
  overlay: 'rgba(0,0,0,0.6)',
  overlayStroke: 'rgba(255,255,255,0.18)',
  textSelection: 'rgba(255,204,0,0.35)',
  transparent: 'transparent',
};

function createCategories(scheme) {
  return Object.fromEntries(
    Object.entries(tokens.category).map(([name, category]) => [
      name,
      { ...category, text: category.text[scheme] },
    ]),
  );
}

function createTheme(scheme) {
  return {
    scheme,
    isDark: scheme === 'dark',
    color: { ...tokens.color[scheme], fixed: fixedColors },
    category: createCategories(scheme),
    coverViewBox: tokens.coverViewBox,
    medal: { ...tokens.medal, locked: tokens.medal.locked[scheme] },
    typography: tokens.typography,
    spacing: tokens.spacing,
    radius: tokens.radius,
    size: tokens.size,
    motion: tokens.motion,
    shadow: tokens.shadow[scheme],
  };
}

export const themes = {
  dark: createTheme('dark'),
  light: createTheme('light'),
};
