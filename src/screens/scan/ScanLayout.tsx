import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Header, Screen } from '../../components/common';
import { RADII, SPACING } from '../../config';
import { createThemedStyles, useIosAnnouncement } from '../../hooks';

interface ScanLayoutProps {
  title: string;
  /** The viewfinder or the photo. It takes the height that the text and the controls leave. */
  preview: ReactNode;
  heading?: string;
  message: string;
}

/** The layout of every step of a scan. `children` are the controls. */
export const ScanLayout = ({
  title,
  preview,
  heading,
  message,
  children,
}: PropsWithChildren<ScanLayoutProps>) => {
  const styles = useStyles();
  useIosAnnouncement(heading);

  return (
    <Screen
      background="heroEnd"
      header={<Header leading="close" title={title} color="onHero" />}
      contentStyle={styles.content}
    >
      <View style={styles.preview}>{preview}</View>
      <View aria-live="polite" style={styles.text}>
        {!!heading && (
          <AppText role="heading" variant="heading" color="onHero" align="center">
            {heading}
          </AppText>
        )}
        <AppText variant="bodySmall" color="onHeroMuted" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.controls}>{children}</View>
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  preview: {
    flexGrow: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: colors.hero,
  },
  text: { gap: SPACING.xs },
  controls: { gap: SPACING.sm },
}));
