import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedListing } from '../../domain';
import { useErrorMessage, useServices, useSnackbar } from '../../hooks';
import { listingSaved, selectIsOnline, useAppDispatch, useAppSelector } from '../../store';
import {
  createListingRequest,
  createSavedListing,
  getFingerprint,
  type ListingSettings,
  type ListingSource,
} from './listingInputs';

interface ListingWriter extends Pick<UseMutationResult, 'error' | 'isPending'> {
  /** Replaces the saved listing on success, and leaves it unchanged on failure. */
  writeListing(variant: number, onWritten?: (listing: SavedListing) => void): void;
}

/**
 * Writes automatically when there is no `savedListing`, and when the inputs of an unedited one
 * change while this hook is mounted. A listing that was already outdated on mount is kept.
 */
export function useListingWriter(
  source: ListingSource,
  settings: ListingSettings,
  savedListing: SavedListing | undefined,
): ListingWriter {
  const { t } = useTranslation('listing');
  const { api } = useServices();
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);

  const { mutate, error, isPending } = useMutation({
    async mutationFn(variant: number) {
      const request = createListingRequest(source, settings, variant);
      return createSavedListing(source, settings, request, await api.createListing(request));
    },
  });

  // A callback passed to `mutate` runs only for the latest call and only while mounted, so a late
  // response cannot overwrite newer text.
  const writeListing: ListingWriter['writeListing'] = (variant, onWritten) =>
    mutate(variant, {
      onSuccess(listing) {
        dispatch(listingSaved(listing));
        onWritten?.(listing);
      },
      onError(writeError) {
        if (savedListing) {
          const message = t('rewriteFailed', { reason: getErrorMessage(writeError) });
          showSnackbar({ tone: 'error', message });
        }
      },
    });

  const writeUnlessEdited = useEffectEvent(() => {
    if (!savedListing?.isEdited) {
      writeListing(savedListing?.variant ?? 0);
    }
  });

  const fingerprint = getFingerprint(source, settings);
  const handledFingerprintRef = useRef(savedListing ? fingerprint : null);
  useEffect(() => {
    if (isOnline && handledFingerprintRef.current !== fingerprint) {
      handledFingerprintRef.current = fingerprint;
      writeUnlessEdited();
    }
  }, [fingerprint, isOnline]);

  return { writeListing, error, isPending };
}
