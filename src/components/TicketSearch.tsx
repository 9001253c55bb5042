import {useMemo, useState, type ReactNode} from 'react';
import type {Ticket} from '../api/generatedApi';
import {createSearch} from '../utils/search';
import {formatCount} from '../utils/text';
import {Notice} from './Notice';
import {SearchField} from './SearchField';
import {ShowMore} from './ShowMore';

const INITIAL_TICKET_COUNT = 10;

interface Props {
  tickets: Ticket[];
  /** Rendered between the search field and the matches, so only for a large order. */
  renderToolbar?(matches: Ticket[]): ReactNode;
  children(shownTickets: Ticket[]): ReactNode;
}

function getSearchText({ticketTypeName, holderName, holderEmail}: Ticket) {
  return [ticketTypeName, holderName, holderEmail].join(' ');
}

/** Renders all tickets of a small order, and a search field with the first matches of a large one. */
export function TicketSearch({tickets, renderToolbar, children}: Props) {
  const [searchText, setSearchText] = useState('');
  const searchTickets = useMemo(
    () => createSearch(tickets, getSearchText),
    [tickets],
  );
  if (tickets.length <= INITIAL_TICKET_COUNT) {
    return children(tickets);
  }

  const matches = searchTickets(searchText);
  return (
    <>
      <SearchField
        label="Search this order’s tickets"
        placeholder={`Search ${formatCount(tickets.length, 'ticket')}`}
        value={searchText}
        onChangeText={setSearchText}
      />
      {renderToolbar?.(matches)}
      {matches.length > 0 ? (
        <ShowMore items={matches} initialCount={INITIAL_TICKET_COUNT}>
          {children}
        </ShowMore>
      ) : (
        <Notice message="No holder or ticket type in this order matches." />
      )}
    </>
  );
}
