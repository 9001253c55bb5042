import {Switch, type SwitchProps} from '@mantine/core';

/** A full-width row with its label and description before the switch. */
export function SwitchField(props: SwitchProps) {
  return (
    <Switch
      labelPosition="left"
      withThumbIndicator={false}
      styles={{
        body: {justifyContent: 'space-between', alignItems: 'center'},
        description: {marginTop: 2},
      }}
      {...props}
    />
  );
}
