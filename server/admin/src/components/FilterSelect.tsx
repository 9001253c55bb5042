import {Select} from '@mantine/core';

interface FilterSelectProps {
  label: string;
  /** The option that removes the filter, such as "All statuses". */
  allLabel: string;
  /** Labels by value. */
  options: Record<string, string | {label: string}>;
  value?: string;
  onChange: (value: string | null) => void;
  width?: number;
}

export function FilterSelect({
  label,
  allLabel,
  options,
  value = '',
  onChange,
  width = 180,
}: FilterSelectProps) {
  const data = Object.entries({'': allLabel, ...options}).map(
    ([key, option]: [string, string | {label: string}]) => ({
      value: key,
      label: typeof option === 'string' ? option : option.label,
    }),
  );
  return (
    <Select
      aria-label={label}
      w={width}
      maxDropdownHeight={360}
      data={data}
      value={value}
      onChange={onChange}
    />
  );
}
