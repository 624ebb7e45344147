import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorToken } from '../../config';
import { useTheme } from '../../hooks';

/** Import each icon from `lucide-react-native/icons/<name>`: the package root bundles them all. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorToken;
}

export const Icon = ({ source: Source, size = 24, color = 'ink' }: IconProps) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} />
    </View>
  );
};
