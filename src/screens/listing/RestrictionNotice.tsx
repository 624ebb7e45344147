import { MARKETPLACE_NAMES } from '@tagworth/contract';
import BanIcon from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import type { SavedListing } from '../../domain';

export const RestrictionNotice = ({ listing }: { listing: SavedListing }) => {
  const { t } = useTranslation('listing');
  const marketplace = MARKETPLACE_NAMES[listing.marketplace];

  if (!listing.restriction) {
    return null;
  }
  return (
    <Notice
      tone="low"
      icon={BanIcon}
      title={t(`restrictions.${listing.restriction}`, { marketplace })}
      message={t('restrictionAdvice')}
    />
  );
};
