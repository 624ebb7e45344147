import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { v4 as createRandomUuid } from 'uuid';
import { Header, Screen } from '../../components/common';
import { LostValuationNotice } from '../../components/valuation';
import { getCloseUpPhotoName } from '../../domain';
import { useRepriceSnackbar, useServices } from '../../hooks';
import type { RootScreenProps } from '../../navigation';
import { getApiErrorCode } from '../../services';
import { itemValued, selectPricedItemById, useAppDispatch, useAppSelector } from '../../store';
import { CaptureStep } from './CaptureStep';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { usePhotoUpload } from './usePhotoUpload';

interface CloseUp {
  valuationId: string;
  sourceUri: string;
  idempotencyKey: string;
}

/** Refines an item's valuation with a photo of its label, at no scan. */
export const CloseUpScreen = ({ navigation, route }: RootScreenProps<'CloseUp'>) => {
  const { itemId } = route.params;
  const { t } = useTranslation('scan');
  const { api, device } = useServices();
  const dispatch = useAppDispatch();
  const showRepriceSnackbar = useRepriceSnackbar();
  const { uploadedFraction, uploadPhoto } = usePhotoUpload();
  const item = useAppSelector(state => selectPricedItemById(state, itemId));

  const closeUpRequest = useMutation({
    async mutationFn({ valuationId, sourceUri, idempotencyKey }: CloseUp) {
      const photoName = getCloseUpPhotoName(itemId);
      await device.photoStore.savePhoto(sourceUri, photoName);
      return uploadPhoto({ photoName, idempotencyKey }, (upload, options) =>
        api.addCloseUp(valuationId, upload, options),
      ).finally(() => {
        void device.photoStore.deletePhoto(photoName);
      });
    },
    onSuccess: valuation => dispatch(itemValued({ itemId, valuation })),
  });

  const sendCloseUp = (closeUp: CloseUp) =>
    closeUpRequest.mutate(closeUp, {
      onSuccess(valuation) {
        showRepriceSnackbar(valuation);
        navigation.goBack();
      },
    });

  if (!item) {
    return null;
  }
  if (closeUpRequest.isIdle) {
    const handlePhoto = async (sourceUri: string) =>
      sendCloseUp({
        valuationId: item.valuation.id,
        sourceUri,
        idempotencyKey: createRandomUuid(),
      });
    return <CaptureStep subject="label" onPhoto={handlePhoto} />;
  }

  const { error, variables: closeUp } = closeUpRequest;
  if (!error) {
    return (
      <ProgressStep
        subject="label"
        photoUri={closeUp.sourceUri}
        uploadedFraction={uploadedFraction}
      />
    );
  }
  if (getApiErrorCode(error) === 'not_found') {
    return (
      <Screen header={<Header leading="close" title={t('subjects.label.title')} />}>
        <LostValuationNotice itemId={itemId} />
      </Screen>
    );
  }
  return (
    <FailureStep
      subject="label"
      photoUri={closeUp.sourceUri}
      error={error}
      onRetake={closeUpRequest.reset}
      onRetry={() => sendCloseUp(closeUp)}
    />
  );
};
