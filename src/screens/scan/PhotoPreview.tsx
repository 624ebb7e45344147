import { Image, StyleSheet } from 'react-native';

/** Shows the whole photo, over a blurred copy that fills the frame. */
export const PhotoPreview = ({ uri }: { uri: string | null | undefined }) =>
  uri ? (
    <>
      <Image aria-hidden source={{ uri }} blurRadius={24} style={styles.backdrop} />
      <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
    </>
  ) : null;

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.4 },
});
