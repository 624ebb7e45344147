import FlashlightIcon from 'lucide-react-native/icons/flashlight';
import ImagesIcon from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';

interface CameraControlsProps {
  canCapture: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onCapture(): void;
  onPickPhoto(): void;
  onToggleTorch(): void;
}

export const CameraControls = ({
  canCapture,
  hasTorch,
  isTorchOn,
  onCapture,
  onPickPhoto,
  onToggleTorch,
}: CameraControlsProps) => {
  const { t } = useTranslation('scan');
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Touchable onPress={onPickPhoto} style={styles.sideControl}>
        <View style={styles.circle}>
          <Icon source={ImagesIcon} size={22} color="onHero" />
        </View>
        <AppText variant="caption" color="onHeroMuted" align="center">
          {t('camera.choosePhoto')}
        </AppText>
      </Touchable>

      <Touchable
        aria-label={t('camera.takePhoto')}
        isDisabled={!canCapture}
        onPress={onCapture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>

      {hasTorch ? (
        <Touchable
          role="switch"
          aria-checked={isTorchOn}
          onPress={onToggleTorch}
          style={styles.sideControl}
        >
          <View style={[styles.circle, isTorchOn && styles.activeCircle]}>
            <Icon source={FlashlightIcon} size={22} color={isTorchOn ? 'onAccent' : 'onHero'} />
          </View>
          <AppText variant="caption" color="onHeroMuted" align="center">
            {t('camera.torch')}
          </AppText>
        </Touchable>
      ) : (
        <View style={styles.sideControl} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sideControl: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.heroWell,
  },
  activeCircle: { backgroundColor: colors.accent },
  shutterRing: {
    width: 80,
    height: 80,
    padding: SPACING.xs,
    borderWidth: 3,
    borderColor: colors.onHero,
    borderRadius: RADII.pill,
  },
  shutter: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
