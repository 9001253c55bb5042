import {Button, Group, Select} from '@mantine/core';
import {useState} from 'react';
import type {Schemas} from '../../api/client.ts';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {Section} from '../../components/Section.tsx';
import {formatCount} from '../../utils/format.ts';
import {useTicketTypes} from '../ticketTypes/useTicketTypes.ts';
import {usePreviewImport} from './usePreviewImport.ts';

export function UnmatchedTicketTypes({
  id,
  mapping,
  summary,
}: Schemas['Import']) {
  const {previewImport, isPending, error} = usePreviewImport(id);
  const [choices, setChoices] = useState(new Map<string, string>());
  const ticketTypes = useTicketTypes();
  const options = ticketTypes.data?.items.map(ticketType => ({
    value: ticketType.id,
    label: `${ticketType.name} (${ticketType.category})`,
  }));

  function applyChoices() {
    const aliases = [...choices].map(([name, ticketTypeId]) => ({
      name,
      ticketTypeId,
    }));
    previewImport({
      ...mapping,
      ticketTypeAliases: [...mapping.ticketTypeAliases, ...aliases],
    });
  }

  return (
    <Section
      title="Match the ticket types"
      description="These names differ from the event’s. Choose what each one means, or create the ticket type and check again.">
      {summary?.unmatchedNames.map(({name, rowCount}) => (
        <Group key={name} justify="space-between">
          <PrimaryCell title={name} caption={formatCount(rowCount, 'row')} />
          <Select
            aria-label={`Ticket type for ${name}`}
            placeholder="Choose a ticket type"
            searchable
            w={320}
            data={options}
            value={choices.get(name) ?? null}
            onChange={value =>
              value && setChoices(new Map(choices).set(name, value))
            }
          />
        </Group>
      ))}
      <ErrorAlert error={error ?? ticketTypes.error} />
      <Group justify="flex-end">
        <Button loading={isPending} onClick={applyChoices}>
          Check again
        </Button>
      </Group>
    </Section>
  );
}
