import {Divider, Group, Stack, Text} from '@mantine/core';
import {Fragment} from 'react';
import {Money} from './Money.tsx';

export interface AmountLine {
  label: string;
  cents: number;
  /** Bold, below a rule. */
  isTotal?: boolean;
}

/** Lines of a receipt or statement. */
export function AmountList({lines}: {lines: AmountLine[]}) {
  return (
    <Stack gap="xs">
      {lines.map(({label, cents, isTotal}) => (
        <Fragment key={label}>
          {isTotal && <Divider color="var(--foyer-border)" />}
          <Group
            role="group"
            aria-label={label}
            justify="space-between"
            wrap="nowrap"
            fz="sm"
            fw={isTotal ? 700 : undefined}>
            <Text inherit c={isTotal ? undefined : 'dimmed'}>
              {label}
            </Text>
            {/* Adding zero turns a negated zero into a plain one. */}
            <Money cents={cents + 0} />
          </Group>
        </Fragment>
      ))}
    </Stack>
  );
}
