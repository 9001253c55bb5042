import {Card, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import type {Tone} from '../styles/theme.ts';

/** Shrinks in a narrow tile, so that CHF 123,456.50 is not clipped. */
const VALUE_FONT_SIZE = 'min(26px, 12.2cqi)';

interface StatTileProps {
  label: string;
  value: ReactNode;
  caption?: ReactNode;
  tone?: Tone;
}

export function StatTile({label, value, caption, tone}: StatTileProps) {
  return (
    <Card
      role="group"
      aria-label={label}
      style={{containerType: 'inline-size'}}>
      <Text className="overline">{label}</Text>
      <Text
        fz={VALUE_FONT_SIZE}
        fw={800}
        lts="-0.03em"
        lh={1.3}
        mt={4}
        c={tone}>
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
