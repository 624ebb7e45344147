import { Notice } from '../common';
import { useErrorMessage } from '../../hooks';
import { getApiErrorCode } from '../../services';
import { LostValuationNotice } from './LostValuationNotice';

interface ValuationErrorNoticeProps {
  itemId: string;
  /** The rejection of an API call that refers to the item's valuation. */
  error: Error | null;
}

export const ValuationErrorNotice = ({ itemId, error }: ValuationErrorNoticeProps) => {
  const getErrorMessage = useErrorMessage();

  if (!error) {
    return null;
  }
  return getApiErrorCode(error) === 'not_found' ? (
    <LostValuationNotice itemId={itemId} />
  ) : (
    <Notice tone="low" message={getErrorMessage(error)} />
  );
};
