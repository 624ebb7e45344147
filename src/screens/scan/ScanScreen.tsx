import { useState } from 'react';
import { isPriced } from '../../domain';
import type { RootScreenProps } from '../../navigation';
import { saveDraft, selectItemById, useAppStore } from '../../store';
import { CaptureStep } from './CaptureStep';
import { type ScanTarget, ValuationStep } from './ValuationStep';

export const ScanScreen = ({ navigation, route }: RootScreenProps<'Scan'>) => {
  const store = useAppStore();
  const [target, setTarget] = useState<ScanTarget | null>(() => {
    const { itemId } = route.params;
    const item = itemId ? selectItemById(store.getState(), itemId) : undefined;
    return item ? { item, capturedUri: null } : null;
  });

  const handlePhoto = async (capturedUri: string) => {
    setTarget({ item: await store.dispatch(saveDraft(capturedUri)), capturedUri });
  };

  if (!target) {
    return <CaptureStep subject="item" onPhoto={handlePhoto} />;
  }

  const itemId = target.item.id;

  const handleValued = () => {
    if (isPriced(target.item)) {
      // The item was valued again for another screen, which may hold unsaved input.
      navigation.goBack();
    } else {
      // `popTo` returns to the draft's Item screen if there is one, and else replaces this screen.
      navigation.popTo('Item', { itemId });
    }
  };

  return (
    <ValuationStep
      {...target}
      onValued={handleValued}
      onQuotaExceeded={() => navigation.replace('Paywall', { resumeScan: { itemId } })}
      onRetake={() => setTarget(null)}
    />
  );
};
