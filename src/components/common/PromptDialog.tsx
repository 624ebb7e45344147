import { type PropsWithChildren, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';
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

interface PromptFormHandle {
  focusField(): void;
}

// A separate component, so that the form mounts with `initialText` each time the dialog opens.
const PromptForm = <Value,>({
  ref,
  isOpen,
  label,
  initialText = '',
  schema,
  submitLabel,
  inputProps,
  onSubmit,
  onClose,
}: PromptDialogProps<Value> & { ref: Ref<PromptFormHandle> }) => {
  const { t } = useTranslation();
  const formSchema: z.ZodType<{ value: Value }, { value: string }> = z.object({ value: schema });
  const form = useValidatedForm(formSchema, { value: initialText });

  useImperativeHandle(ref, () => ({ focusField: () => form.setFocus('value') }));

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
        // Android opens no keyboard for a field that is focused before its dialog is shown.
        autoFocus={Platform.OS !== 'android'}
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
}: PropsWithChildren<PromptDialogProps<Value>>) => {
  const formRef = useRef<PromptFormHandle>(null);
  return (
    <Dialog {...props} onShow={() => formRef.current?.focusField()}>
      <PromptForm ref={formRef} {...props} />
      {children}
    </Dialog>
  );
};
