import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../../theme';
import { BaseGrid } from './covers/BaseGrid';
import { CardFan } from './covers/CardFan';
import { Dice } from './covers/Dice';
import { HexTiles } from './covers/HexTiles';

const PATTERNS = { tcg: CardFan, board: HexTiles, miniatures: BaseGrid, other: Dice };

/**
 * The artwork of a game category, behind `children`. A `thumbnail` is a rounded square of `size`;
 * a `banner` and a `hero` fill the width.
 */
export function CategoryCover({ category, variant = 'thumbnail', size, style, children }) {
  const theme = useTheme();
  const side = size ?? theme.size.thumbnail;
  const shape = {
    thumbnail: {
      width: side,
      height: side,
      borderRadius: Math.min(theme.radius.thumbnail, side / 4),
    },
    banner: { height: theme.size.coverBanner },
    hero: { height: theme.size.coverHero },
  }[variant];
  const { scale } = theme.category[category];
  return (
    <View style={[styles.cover, shape, { backgroundColor: scale[900] }, style]}>
      <CoverPattern category={category} scale={scale} viewBox={theme.coverViewBox[variant]} />
      {children}
    </View>
  );
}

const CoverPattern = memo(({ category, scale, viewBox }) => {
  const Pattern = PATTERNS[category];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        <Pattern scale={scale} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
});
