import {MultiSelect, type MultiSelectProps} from '@mantine/core';
import {useTicketTypes} from './useTicketTypes.ts';

/** Chooses among the ticket types on sale. */
export function TicketTypeSelect(props: Omit<MultiSelectProps, 'data'>) {
  const options = useTicketTypes()
    .data?.items.filter(({isArchived}) => !isArchived)
    .map(({id, name}) => ({value: id, label: name}));
  return (
    <MultiSelect
      label="Ticket types"
      placeholder="Add a ticket type"
      nothingFoundMessage="No more ticket types"
      searchable
      hidePickedOptions
      maxDropdownHeight={180}
      comboboxProps={{position: 'top'}}
      data={options}
      {...props}
    />
  );
}
