import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, SPACING } from '../../config';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LEADING_ICONS = { back: ChevronLeftIcon, close: XIcon };

interface HeaderProps {
  title: string;
  /** `none` is for the root screen of a tab, and enlarges the title. */
  leading?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onLeadingPress?(): void;
  color?: ColorToken;
}

/** `children` are the trailing actions. */
export const Header = ({
  title,
  leading = 'back',
  onLeadingPress,
  color,
  children,
}: PropsWithChildren<HeaderProps>) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {leading !== 'none' && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(`actions.${leading}`)}
          color={color}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      )}
      <AppText
        role={title ? 'heading' : undefined}
        variant={leading === 'none' ? 'title' : 'heading'}
        color={color}
        numberOfLines={2}
        style={[styles.title, leading === 'none' && styles.rootTitle]}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  rootTitle: { paddingLeft: SPACING.sm },
});
