import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { QUOTA_QUERY_KEY } from '../../config';
import type { SavedItem } from '../../domain';
import { usePhotoUri, useServices } from '../../hooks';
import { getApiErrorCode } from '../../services';
import { deleteItem, itemValued, selectIsOnline, useAppStore } from '../../store';
import { DraftSavedStep } from './DraftSavedStep';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { isPhotoRejection } from './scanErrors';
import { usePhotoUpload } from './usePhotoUpload';

export interface ScanTarget {
  item: SavedItem;
  /** The camera's or the library's file; null when the item was saved before this scan. */
  capturedUri: string | null;
}

interface ValuationStepProps extends ScanTarget {
  onValued(): void;
  onQuotaExceeded(): void;
  onRetake(): void;
}

/** Sends the item's photo for valuation on mount, unless it was captured offline. */
export const ValuationStep = ({
  item,
  capturedUri,
  onValued,
  onQuotaExceeded,
  onRetake,
}: ValuationStepProps) => {
  const { api } = useServices();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const { uploadedFraction, uploadPhoto } = usePhotoUpload();
  const storedUri = usePhotoUri(item.photoName);
  const photoUri = capturedUri ?? storedUri;
  const isNewCapture = capturedUri !== null;
  const [isCapturedOffline] = useState(() => isNewCapture && !selectIsOnline(store.getState()));

  const valuationRequest = useMutation({
    mutationFn: () => uploadPhoto(item, api.createValuation),
    onSuccess: valuation => store.dispatch(itemValued({ itemId: item.id, valuation })),
    onError(error) {
      // An older draft is kept: its item may no longer be at hand for a retake.
      if (isNewCapture && isPhotoRejection(error)) {
        void store.dispatch(deleteItem(item.id));
      }
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: QUOTA_QUERY_KEY });
    },
  });

  // Callbacks passed to `mutate` are skipped after unmounting, so a canceled scan never navigates.
  const requestValuation = () =>
    valuationRequest.mutate(undefined, {
      onSuccess: onValued,
      onError: error => getApiErrorCode(error) === 'quota_exceeded' && onQuotaExceeded(),
    });

  const requestInitialValuation = useEffectEvent(requestValuation);
  useEffect(() => {
    if (!isCapturedOffline) {
      requestInitialValuation();
    }
  }, [isCapturedOffline]);

  if (isCapturedOffline && valuationRequest.isIdle) {
    return (
      <DraftSavedStep
        photoUri={photoUri}
        onPriceDraft={requestValuation}
        onTakeAnother={onRetake}
      />
    );
  }
  if (valuationRequest.isError) {
    return (
      <FailureStep
        subject="item"
        photoUri={photoUri}
        error={valuationRequest.error}
        onRetake={onRetake}
        onRetry={requestValuation}
      />
    );
  }
  return <ProgressStep subject="item" photoUri={photoUri} uploadedFraction={uploadedFraction} />;
};
