import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  sentAtMs: number;
  onResend(): unknown;
}

export function ResendButton({sentAtMs, onResend}: Props) {
  const elapsedSeconds = Math.max(
    Math.floor((useNow(1000) - sentAtMs) / 1000),
    0,
  );
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  if (remainingSeconds > 0) {
    return (
      <Text variant="caption" isNumeric>
        Resend in 0:{String(remainingSeconds).padStart(2, '0')}
      </Text>
    );
  }
  return <Button label="Resend code" variant="link" onPress={onResend} />;
}
