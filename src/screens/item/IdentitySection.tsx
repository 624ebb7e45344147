import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import ScanTextIcon from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, ListRow, Section } from '../../components/common';
import { isCloseUpUseful, isIdentityConfirmed, isTypeUncertain } from '../../domain';
import { AlternativeChips } from './AlternativeChips';
import { DetailGrid } from './DetailGrid';
import { FactsRow } from './FactsRow';
import type { RepriceProps } from './repriceProps';

/** Shows what the item was identified as, with every way to confirm or correct it. */
export const IdentitySection = (props: RepriceProps) => {
  const { item, canReprice, onReprice } = props;
  const { t } = useTranslation('item');
  const navigation = useNavigation();
  const { id: itemId, valuation } = item;
  const isConfirmed = isIdentityConfirmed(valuation);

  return (
    <Section
      title={t(isConfirmed ? 'identity.confirmedTitle' : 'identity.unconfirmedTitle')}
      action={{
        label: t('identity.edit'),
        isDisabled: !canReprice,
        onPress: () => navigation.navigate('EditDetails', { itemId }),
      }}
    >
      <DetailGrid {...props} />
      {!isConfirmed && (
        <Button
          variant="secondary"
          icon={CheckIcon}
          label={t('identity.confirm')}
          isDisabled={!canReprice}
          onPress={() => onReprice({ itemType: valuation.itemType, isConfirmed: true })}
        />
      )}
      {!isTypeUncertain(valuation) && <AlternativeChips {...props} />}
      <Card isFlush>
        {isCloseUpUseful(valuation) && (
          <>
            <ListRow
              icon={ScanTextIcon}
              title={t('identity.closeUp')}
              subtitle={t('identity.closeUpHint')}
              isDisabled={!canReprice}
              onPress={() => navigation.navigate('CloseUp', { itemId })}
            />
            <Divider />
          </>
        )}
        <FactsRow item={item} />
      </Card>
    </Section>
  );
};
