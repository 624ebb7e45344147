import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { useValidatedForm } from '../../hooks';
import { ButtonRow } from './ButtonRow';
import { Dialog, type DialogProps } from './Dialog';
import { FormField } from './FormField';

interface PromptDialogProps<Value> extends DialogProps {
  label: string;
  initialText?: string;
  /** Parses the typed text. */
  schema: z.ZodType<Value, string>;
  submitLabel: string;
  inputProps?: Pick<TextInputProps, 'inputMode' | 'placeholder' | 'autoCapitalize'>;
  /** Called after `onClose`. */
  onSubmit(value: Value): void;
}

// A separate component, so that the form mounts with `initialText` each time the dialog opens.
const PromptForm = <Value,>({
  isOpen,
  label,
  initialText = '',
  schema,
  submitLabel,
  inputProps,
  onSubmit,
  onClose,
}: PromptDialogProps<Value>) => {
  const { t } = useTranslation();
  const formSchema: z.ZodType<{ value: Value }, { value: string }> = z.object({ value: schema });
  const form = useValidatedForm(formSchema, { value: initialText });

  const submitForm = form.handleSubmit(({ value }) => {
    if (isOpen) {
      onClose();
      onSubmit(value);
    }
  });

  return (
    <>
      <FormField
        control={form.control}
        name="value"
        label={label}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
        {...inputProps}
      />
      <ButtonRow
        buttons={[
          { label: t('actions.cancel'), variant: 'secondary', onPress: onClose },
          { label: submitLabel, onPress: submitForm },
        ]}
      />
    </>
  );
};

/** A dialog with one validated field. `children` are rendered below its buttons. */
export const PromptDialog = <Value,>({
  children,
  ...props
}: PropsWithChildren<PromptDialogProps<Value>>) => (
  <Dialog {...props}>
    <PromptForm {...props} />
    {children}
  </Dialog>
);
