import {Button, Group, Modal, Stack, type ModalProps} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import {useModals} from '@mantine/modals';
import {useEffect, useState, type ReactNode} from 'react';
import {useFormSubmit} from '../hooks/useFormSubmit.ts';
import {confirmDiscard} from '../utils/confirmAction.tsx';
import {ErrorAlert} from './ErrorAlert.tsx';

interface FormModalProps<Values extends object> {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  form: UseFormReturnType<Values>;
  /** The dialog closes when this resolves and shows the error when it rejects. */
  onSave: (values: Values) => Promise<unknown>;
  onClose: () => void;
  size?: ModalProps['size'];
  children: ReactNode;
}

/** A form in a dialog, open while it is mounted. It asks before discarding changes. */
export function FormModal<Values extends object>({
  title,
  submitLabel,
  isDestructive = false,
  form,
  onSave,
  onClose,
  size = 520,
  children,
}: FormModalProps<Values>) {
  const isConfirming = useModals().modals.length > 0;
  const {handleSubmit, error} = useFormSubmit(form, async values => {
    await onSave(values);
    onClose();
  });

  // Mantine returns the focus only when a dialog stays mounted after closing.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({preventScroll: true}), [opener]);

  function requestClose() {
    if (form.isDirty()) {
      confirmDiscard(onClose);
    } else {
      onClose();
    }
  }

  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={requestClose}
      closeOnEscape={!isConfirming}>
      <form onSubmit={handleSubmit} noValidate>
        <Stack>
          {children}
          <ErrorAlert error={error} />
          <Group justify="flex-end" gap="sm" mt="xs">
            <Button variant="default" onClick={requestClose}>
              Cancel
            </Button>
            <Button
              type="submit"
              color={isDestructive ? 'danger' : undefined}
              loading={form.submitting}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
