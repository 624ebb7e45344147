import { useTranslation } from 'react-i18next';
import { type DialogProps, PromptDialog } from '../../components/common';
import { collectionNameSchema } from '../../domain';

interface CollectionNameDialogProps extends DialogProps {
  initialText?: string;
  submitLabel: string;
  onSubmit(name: string): void;
}

export const CollectionNameDialog = (props: CollectionNameDialogProps) => {
  const { t } = useTranslation('collections');
  return (
    <PromptDialog
      {...props}
      label={t('nameLabel')}
      schema={collectionNameSchema}
      inputProps={{ placeholder: t('namePlaceholder') }}
    />
  );
};
