import { useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { createThemedStyles } from '../../hooks';
import { CATEGORY_ICONS } from './categoryIcons';
import { HangingTag, TAG_HEIGHT_RATIO } from './HangingTag';

const BASE_WIDTH = 390;
const BASE_HEIGHT = 270;

/**
 * `offsetX` (from the center) and `width` are in points at the base size.
 * `positionY` ranges from 0 at the top edge to 1 at the bottom edge.
 */
const TAGS = [
  { category: 'tools_appliances', offsetX: -156, width: 58, positionY: 0.16, initialAngle: 9 },
  { category: 'home_furniture', offsetX: 158, width: 58, positionY: 0.84, initialAngle: -3 },
  { category: 'clothing', offsetX: -118, width: 76, positionY: 0.96, initialAngle: -3 },
  { category: 'electronics', offsetX: 114, width: 72, positionY: 0.1, initialAngle: -10 },
  { category: 'watches_jewelry', offsetX: 0, width: 136, positionY: 0.66, initialAngle: 6 },
] as const;

const TagRow = ({ width, height }: LayoutRectangle) => {
  const scale = Math.min(width / BASE_WIDTH, height / BASE_HEIGHT);

  return TAGS.map(tag => (
    <HangingTag
      key={tag.category}
      icon={CATEGORY_ICONS[tag.category]}
      centerX={width / 2 + tag.offsetX * scale}
      width={tag.width * scale}
      stringLength={tag.positionY * (height - tag.width * scale * TAG_HEIGHT_RATIO)}
      initialAngle={tag.initialAngle}
      isHighlighted={tag.offsetX === 0}
    />
  ));
};

/** Fills the height that the welcome text leaves free. */
export const WelcomeIllustration = () => {
  const styles = useStyles();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  return (
    <View
      aria-hidden
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={styles.container}
    >
      {layout && <TagRow {...layout} />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopColor: colors.heroWell,
  },
}));
