import {TextInput} from '@mantine/core';
import type {ComponentProps} from 'react';

/** A wall-clock time such as 2027-07-10T18:30. `max` limits the year to four digits. */
export function LocalTimeInput(props: ComponentProps<typeof TextInput>) {
  return <TextInput type="datetime-local" max="2999-12-31T23:59" {...props} />;
}
