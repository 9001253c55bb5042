import type {ComponentProps} from 'react';
import type {TicketType} from '../../../api/generatedApi';
import {List} from '../../../components/List';
import {TicketTypeRow} from './TicketTypeRow';

type Props = Omit<ComponentProps<typeof List<TicketType>>, 'renderItem'>;

function renderTicketType(ticketType: TicketType) {
  return <TicketTypeRow ticketType={ticketType} />;
}

export function TicketTypeList(props: Props) {
  return (
    <List
      {...props}
      keyExtractor={({id}) => id}
      renderItem={renderTicketType}
    />
  );
}
