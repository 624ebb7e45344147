import { View } from 'react-native';
import { RADII } from '../../config';
import { createThemedStyles } from '../../hooks';

export type PhotoSubject = 'item' | 'label';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** Four corner brackets over the viewfinder, in the proportions of `subject`. */
export const FramingGuide = ({ subject }: { subject: PhotoSubject }) => {
  const styles = useStyles();
  return (
    <View style={[styles.guide, styles[subject]]}>
      {CORNERS.map(corner => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  guide: { position: 'absolute', left: '9%', right: '9%', pointerEvents: 'none' },
  item: { top: '14%', bottom: '14%' },
  label: { top: '28%', bottom: '28%' },
  corner: {
    position: 'absolute',
    width: 30,
    height: 30,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADII.card,
    borderColor: colors.accent,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
}));
