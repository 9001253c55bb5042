import {TextInput, type TextInputProps} from '@mantine/core';
import {useState} from 'react';
import {useOrganization} from '../layout/scope.ts';
import {
  parseCents,
  parseCount,
  parseRate,
  parseWholePercent,
} from '../utils/decimal.ts';
import {getCurrencySymbol} from '../utils/format.ts';

export interface NumericInputProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'onChange'
> {
  /** An integer; null while the field is empty and NaN while it is not a number. */
  value?: number | null;
  onChange: (value: number | null) => void;
}

interface Conversion {
  parseText: (text: string) => number;
  formatValue: (value: number) => string;
}

function NumericInput({
  value = null,
  onChange,
  onBlur,
  parseText,
  formatValue,
  ...props
}: NumericInputProps & Conversion) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const readText = (text: string) => (text.trim() ? parseText(text) : null);
  const isTypedTextCurrent =
    typedText !== null && Object.is(readText(typedText), value);
  const formattedValue = value === null ? '' : formatValue(value);

  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      {...props}
      value={isTypedTextCurrent ? typedText : formattedValue}
      onChange={({target}) => {
        setTypedText(target.value);
        onChange(readText(target.value));
      }}
      onBlur={event => {
        if (!Number.isNaN(value)) {
          setTypedText(null);
        }
        onBlur?.(event);
      }}
    />
  );
}

/** `value` is in cents. */
export function MoneyInput(props: NumericInputProps) {
  const symbol = getCurrencySymbol(useOrganization().currency);
  return (
    <NumericInput
      leftSection={symbol}
      leftSectionWidth={`calc(${symbol.length}ch + 24px)`}
      leftSectionPointerEvents="none"
      leftSectionProps={{style: {fontSize: 'var(--mantine-font-size-sm)'}}}
      parseText={parseCents}
      formatValue={cents => (cents / 100).toFixed(2)}
      {...props}
    />
  );
}

/** Shows a percentage; `value` is in parts per million. */
export function RateInput(props: NumericInputProps) {
  return (
    <NumericInput
      rightSection="%"
      rightSectionPointerEvents="none"
      parseText={parseRate}
      formatValue={ppm => String(ppm / 10_000)}
      {...props}
    />
  );
}

export function WholePercentInput(props: NumericInputProps) {
  return (
    <NumericInput
      inputMode="numeric"
      rightSection="%"
      rightSectionPointerEvents="none"
      parseText={parseWholePercent}
      formatValue={String}
      {...props}
    />
  );
}

export function CountInput(props: NumericInputProps) {
  return (
    <NumericInput
      inputMode="numeric"
      parseText={parseCount}
      formatValue={String}
      {...props}
    />
  );
}
