import {Group, Radio} from '@mantine/core';
import classes from './ChoiceCard.module.css';
import {PrimaryCell} from './PrimaryCell.tsx';

interface ChoiceCardProps {
  value: string;
  label: string;
  description?: string;
}

/** One option of a `Radio.Group`. */
export function ChoiceCard({value, label, description}: ChoiceCardProps) {
  return (
    <Radio.Card
      value={value}
      className={classes.card}
      aria-label={label}
      aria-description={description}>
      <Group wrap="nowrap" gap="sm">
        <Radio.Indicator />
        <PrimaryCell title={label} caption={description} />
      </Group>
    </Radio.Card>
  );
}
