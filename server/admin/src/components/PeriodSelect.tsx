import {Group, Select, Text, TextInput} from '@mantine/core';
import {useDidUpdate} from '@mantine/hooks';
import {useState} from 'react';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Inclusive YYYY-MM-DD dates. */
export type Period = {from?: string; to?: string};

export function addDays(date: string, dayCount: number): string {
  const time = Date.parse(date) + dayCount * MS_PER_DAY;
  return new Date(time).toISOString().slice(0, 10);
}

function listPresets(timezone: string): Record<string, Period> {
  // The Swedish format is YYYY-MM-DD.
  const today = new Date().toLocaleDateString('sv', {timeZone: timezone});
  const yesterday = addDays(today, -1);
  return {
    'All time': {},
    Today: {from: today, to: today},
    Yesterday: {from: yesterday, to: yesterday},
    'Last 7 days': {from: addDays(today, -6), to: today},
    'Last 30 days': {from: addDays(today, -29), to: today},
  };
}

const CUSTOM = 'Custom dates';

/** A year that is still being typed, such as 0020, is not a date yet. */
const isComplete = (date: string) => /^([1-9]\d{3}-\d\d-\d\d)?$/.test(date);

interface PeriodSelectProps {
  period: Period;
  timezone: string;
  onChange: (period: Period) => void;
}

export function PeriodSelect({period, timezone, onChange}: PeriodSelectProps) {
  const presets = listPresets(timezone);
  // The custom fields' text, which may not be a valid period yet.
  const [draft, setDraft] = useState<Period | null>(null);
  const isAllTime = !period.from && !period.to;
  useDidUpdate(() => {
    if (isAllTime) {
      setDraft(null);
    }
  }, [isAllTime]);
  const {from = '', to = ''} = draft ?? period;
  const presetName = Object.keys(presets).find(
    name =>
      presets[name]?.from === period.from && presets[name]?.to === period.to,
  );
  const selection = draft || !presetName ? CUSTOM : presetName;
  const isReversed = from !== '' && to !== '' && from > to;

  function selectPreset(name: string | null) {
    const preset = presets[name ?? CUSTOM];
    setDraft(preset ? null : {from, to});
    if (preset) {
      onChange({from: preset.from, to: preset.to});
    }
  }

  function changeDates(newFrom: string, newTo: string) {
    setDraft({from: newFrom, to: newTo});
    const isOrdered = !newFrom || !newTo || newFrom <= newTo;
    if (isComplete(newFrom) && isComplete(newTo) && isOrdered) {
      onChange({from: newFrom || undefined, to: newTo || undefined});
    }
  }

  return (
    <Group gap="xs">
      <Select
        aria-label="Period"
        w={150}
        data={[...Object.keys(presets), CUSTOM]}
        value={selection}
        onChange={selectPreset}
      />
      {selection === CUSTOM && (
        <>
          <TextInput
            type="date"
            aria-label="From"
            value={from}
            onChange={({target}) => changeDates(target.value, to)}
          />
          <TextInput
            type="date"
            aria-label="To"
            error={isReversed}
            value={to}
            onChange={({target}) => changeDates(from, target.value)}
          />
          {isReversed && (
            <Text role="alert" size="xs" c="danger">
              The end is before the start.
            </Text>
          )}
        </>
      )}
    </Group>
  );
}
