import {useState} from 'react';
import type {ZodType} from 'zod';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';
import {ErrorNotice} from './ErrorNotice';
import {TextField, type TextFieldProps} from './TextField';

interface Props extends Omit<ConfirmDialogProps, 'onConfirm' | 'children'> {
  field: TextFieldProps;
  initialValue?: string;
  /** Validates the text; `onSubmit` receives its output. */
  schema: ZodType<string>;
  onSubmit(value: string): unknown;
  /** The error of the request that `onSubmit` started. */
  error?: unknown;
}

/** A dialog with one text field. Open while mounted. */
export function PromptDialog({
  field,
  initialValue = '',
  schema,
  onSubmit,
  error,
  ...dialogProps
}: Props) {
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = schema.safeParse(text);

  function submitText() {
    setHasSubmitted(true);
    const {isLoading, isConfirmDisabled} = dialogProps;
    if (result.success && !isLoading && !isConfirmDisabled) {
      return onSubmit(result.data);
    }
  }

  return (
    <ConfirmDialog {...dialogProps} onConfirm={submitText} hasTextField>
      <TextField
        autoFocus
        isInset
        enterKeyHint="done"
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={hasSubmitted ? result.error?.issues[0]?.message : undefined}
      />
      <ErrorNotice error={error} />
    </ConfirmDialog>
  );
}
