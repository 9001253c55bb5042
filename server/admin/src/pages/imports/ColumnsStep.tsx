import {Button, Divider, Grid, Group, Select, Stack, Text} from '@mantine/core';
import {useForm} from '@mantine/form';
import type {ReactNode} from 'react';
import type {Schemas} from '../../api/client.ts';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {Section} from '../../components/Section.tsx';
import {usePreviewImport} from './usePreviewImport.ts';

type Field = keyof Schemas['ImportColumns'];

const FIELDS: {field: Field; label: string; hint: string; isOptional?: true}[] =
  [
    {
      field: 'orderNumber',
      label: 'Order number',
      hint: 'Rows with the same number form one order',
    },
    {field: 'ticketType', label: 'Ticket type', hint: 'Matched by name'},
    {field: 'price', label: 'Price', hint: 'What was paid for one ticket'},
    {
      field: 'barcode',
      label: 'Barcode',
      hint: 'The text in the ticket’s QR code',
    },
    {
      field: 'holderName',
      label: 'Holder',
      hint: 'Optional: the full or first name',
      isOptional: true,
    },
    {
      field: 'holderLastName',
      label: 'Last name',
      hint: 'Optional: if it has its own column',
      isOptional: true,
    },
    {field: 'email', label: 'E-mail', hint: 'Optional', isOptional: true},
  ];

const NO_COLUMN = {value: 'none', label: 'Not in the file'};

const DECIMAL_OPTIONS = [
  {value: 'auto', label: 'Point or comma'},
  {value: 'point', label: 'Point, as in 1,234.50'},
  {value: 'comma', label: 'Comma, as in 1.234,50'},
];

interface MappingRowProps {
  label: string;
  hint: string;
  samples?: string[];
  children: ReactNode;
}

function MappingRow({label, hint, samples, children}: MappingRowProps) {
  return (
    <>
      <Divider color="var(--foyer-border)" />
      <Grid align="center">
        <Grid.Col span={{base: 12, sm: 4}}>
          <PrimaryCell title={label} caption={hint} />
        </Grid.Col>
        <Grid.Col span={{base: 12, sm: 4}}>{children}</Grid.Col>
        <Grid.Col span={{base: 12, sm: 4}}>
          <Text size="xs" c="dimmed" lineClamp={2}>
            {samples?.join(' · ')}
          </Text>
        </Grid.Col>
      </Grid>
    </>
  );
}

function validateColumns({columns}: Schemas['ImportMapping']) {
  const errors: Record<string, string> = {};
  for (const {field, isOptional} of FIELDS) {
    const firstUse = FIELDS.find(
      other => columns[other.field] === columns[field],
    );
    if (columns[field] === null) {
      if (!isOptional) {
        errors[`columns.${field}`] = 'Choose a column.';
      }
    } else if (firstUse?.field !== field && field !== 'barcode') {
      // Some shops print the order number as the barcode.
      errors[`columns.${field}`] = `Already used for “${firstUse?.label}”.`;
    }
  }
  return errors;
}

export function ColumnsStep({id, layout, mapping}: Schemas['Import']) {
  const {previewImport, isPending, error} = usePreviewImport(id);
  const form = useForm({initialValues: mapping, validate: validateColumns});
  const columnOptions = layout.columns.map(({header}, index) => ({
    value: String(index),
    label: header || `Column ${index + 1}`,
  }));

  return (
    <form onSubmit={form.onSubmit(previewImport)}>
      <Section
        title="Match the columns"
        description={`The header is in row ${layout.headerRowNumber}. Check each match against the values beside it.`}>
        <Stack gap="sm">
          {FIELDS.map(({field, label, hint, isOptional}) => {
            const index = form.values.columns[field];
            const path = `columns.${field}`;
            return (
              <MappingRow
                key={field}
                label={label}
                hint={hint}
                samples={layout.columns[index ?? -1]?.samples}>
                <Select
                  aria-label={label}
                  placeholder="Choose a column"
                  data={
                    isOptional ? [NO_COLUMN, ...columnOptions] : columnOptions
                  }
                  value={
                    index?.toString() ?? (isOptional ? NO_COLUMN.value : null)
                  }
                  error={form.errors[path]}
                  onChange={value =>
                    form.setFieldValue(
                      path,
                      value === NO_COLUMN.value ? null : Number(value),
                    )
                  }
                />
              </MappingRow>
            );
          })}
          <MappingRow
            label="Decimal separator"
            hint="Needed only for prices such as 1.234">
            <Select
              aria-label="Decimal separator"
              data={DECIMAL_OPTIONS}
              {...form.getInputProps('decimalSeparator')}
            />
          </MappingRow>
        </Stack>
        <ErrorAlert error={error} />
        <Group justify="flex-end">
          <Button type="submit" loading={isPending}>
            Show preview
          </Button>
        </Group>
      </Section>
    </form>
  );
}
