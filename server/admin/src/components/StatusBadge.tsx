import {Badge} from '@mantine/core';
import type {Tone} from '../styles/theme.ts';

export interface StatusStyle {
  label: string;
  tone: Tone;
}

export function StatusBadge({label, tone}: StatusStyle) {
  return (
    <Badge component="span" color={tone}>
      {label}
    </Badge>
  );
}
