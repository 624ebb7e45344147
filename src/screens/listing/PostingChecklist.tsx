import { useNavigation } from '@react-navigation/native';
import { MARKETPLACE_NAMES } from '@tagworth/contract';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import ListPlusIcon from 'lucide-react-native/icons/list-plus';
import ReceiptIcon from 'lucide-react-native/icons/receipt-text';
import TruckIcon from 'lucide-react-native/icons/truck';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, ListRow, Section } from '../../components/common';
import type { PricedItem, SavedListing } from '../../domain';

interface PostingChecklistProps extends Pick<SavedListing, 'marketplace' | 'conditionLabel'> {
  item: PricedItem;
}

export const PostingChecklist = memo(
  ({ item, marketplace, conditionLabel }: PostingChecklistProps) => {
    const { t } = useTranslation(['listing', 'common']);
    const navigation = useNavigation();
    const missingFactLabels = item.valuation.factKeys
      .filter(key => !item.facts[key])
      .map(key => t(`common:factLabels.${key}`));

    const openFacts = () => navigation.navigate('ItemFacts', { itemId: item.id });

    return (
      <View style={styles.container}>
        <Section title={t('checklist.title')}>
          <Card isFlush>
            {conditionLabel !== null && (
              <>
                <ListRow
                  icon={ListChecksIcon}
                  title={t('checklist.condition', { condition: conditionLabel })}
                  subtitle={t('checklist.conditionHint', {
                    marketplace: MARKETPLACE_NAMES[marketplace],
                  })}
                />
                <Divider />
              </>
            )}
            {item.valuation.cautions.includes('often_faked') && (
              <>
                <ListRow
                  icon={ReceiptIcon}
                  title={t('checklist.proof')}
                  subtitle={t('checklist.proofHint')}
                  onPress={openFacts}
                />
                <Divider />
              </>
            )}
            <ListRow
              icon={ListPlusIcon}
              title={t(missingFactLabels.length > 0 ? 'checklist.addFacts' : 'checklist.editFacts')}
              subtitle={missingFactLabels.join(' · ')}
              onPress={openFacts}
            />
            <Divider />
            <ListRow
              icon={TruckIcon}
              title={t('checklist.terms')}
              subtitle={t('checklist.termsHint')}
              onPress={() => navigation.navigate('SellerProfile')}
            />
          </Card>
        </Section>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  container: { marginTop: 12 },
});
