import {Card, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import type {Tone} from '../styles/theme.ts';

interface StatTileProps {
  label: string;
  value: ReactNode;
  caption?: ReactNode;
  tone?: Tone;
}

export function StatTile({label, value, caption, tone}: StatTileProps) {
  return (
    <Card role="group" aria-label={label}>
      <Text className="overline">{label}</Text>
      <Text fz={26} fw={800} lts="-0.03em" lh={1.3} mt={4} c={tone}>
        {value}
      </Text>
      {caption && (
        <Text size="xs" c="dimmed">
          {caption}
        </Text>
      )}
    </Card>
  );
}
