import {useState} from 'react';
import type {QueuedEmail} from '../api/generatedApi';
import {useIsOffline} from '../hooks/useIsOffline';
import {emailSchema} from '../utils/validation';
import {PromptDialog} from './PromptDialog';
import {EMAIL_INPUT_PROPS} from './TextField';

interface Props {
  title: string;
  message: string;
  initialEmail: string | null;
  sendEmail(email: string): Promise<{data?: QueuedEmail; error?: unknown}>;
  /** Called before `onClose` with the recipient. */
  onSent(email: string): void;
  onClose(): void;
}

/** Asks for the recipient of a receipt, waiver or voucher. Open while mounted. */
export function EmailDialog({
  title,
  message,
  initialEmail,
  sendEmail,
  onSent,
  onClose,
}: Props) {
  const isOffline = useIsOffline();
  const [request, setRequest] = useState<{isLoading?: true; error?: unknown}>();

  async function submitEmail(email: string) {
    setRequest({isLoading: true});
    const {data, error} = await sendEmail(email);
    setRequest({error});
    if (data) {
      onSent(data.email);
      onClose();
    }
  }

  return (
    <PromptDialog
      {...request}
      title={title}
      message={message}
      confirmLabel="Send"
      field={{...EMAIL_INPUT_PROPS, label: 'Recipient’s e-mail'}}
      initialValue={initialEmail ?? ''}
      schema={emailSchema}
      isConfirmDisabled={isOffline}
      onSubmit={submitEmail}
      onCancel={onClose}
    />
  );
}
