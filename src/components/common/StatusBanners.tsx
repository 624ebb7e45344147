import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config';
import {
  deviceIdReplacementAcknowledged,
  saveChanges,
  selectConnectivity,
  selectHasSaveFailed,
  selectIsDeviceIdReplaced,
  selectUnreadableCount,
  unreadableRecordsAcknowledged,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { Notice } from './Notice';

/** The offline banner and the storage error banners. `Screen` renders them below its header. */
export const StatusBanners = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const connectivity = useAppSelector(selectConnectivity);
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const unreadableCount = useAppSelector(selectUnreadableCount);
  const isDeviceIdReplaced = useAppSelector(selectIsDeviceIdReplaced);

  return (
    <>
      {connectivity !== 'online' && (
        <Notice
          tone="medium"
          icon={WifiOffIcon}
          title={t(`connectivity.${connectivity}`)}
          message={t('connectivity.explanation')}
          style={styles.banner}
        />
      )}
      {hasSaveFailed && (
        <Notice
          tone="low"
          icon={TriangleAlertIcon}
          message={t('storage.saveFailed')}
          action={{ label: t('actions.retry'), onPress: () => dispatch(saveChanges()) }}
          style={styles.banner}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="low"
          icon={TriangleAlertIcon}
          message={t('storage.unreadable', { count: unreadableCount })}
          action={{
            label: t('actions.dismiss'),
            onPress: () => dispatch(unreadableRecordsAcknowledged()),
          }}
          style={styles.banner}
        />
      )}
      {isDeviceIdReplaced && (
        <Notice
          tone="low"
          icon={TriangleAlertIcon}
          message={t('storage.deviceIdReplaced')}
          action={{
            label: t('actions.dismiss'),
            onPress: () => dispatch(deviceIdReplacementAcknowledged()),
          }}
          style={styles.banner}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: 0 },
});
