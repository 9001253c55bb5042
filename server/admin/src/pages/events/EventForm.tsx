import {
  Button,
  Card,
  Group,
  Select,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import {useForm} from '@mantine/form';
import type {Schemas} from '../../api/client.ts';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {Section} from '../../components/Section.tsx';
import {useFormSubmit} from '../../hooks/useFormSubmit.ts';
import {useLeaveConfirmation} from '../../hooks/useLeaveConfirmation.ts';
import {getChanges} from '../../utils/getChanges.ts';
import {PROCESSOR_LABELS} from '../processorAccounts/processors.ts';
import classes from './EventForm.module.css';
import {
  createEventInput,
  EVENT_VALIDATION,
  type EventFormValues,
} from './eventFormValues.ts';
import {ExamplePrice} from './ExamplePrice.tsx';
import {PolicySections} from './PolicySections.tsx';
import {TimezoneSelect} from './TimezoneSelect.tsx';

interface EventFormProps<Result> {
  initialValues: EventFormValues;
  accounts: Schemas['ProcessorAccount'][];
  isNew?: boolean;
  onSave: (
    input: Schemas['EventInput'],
    changes: Schemas['EventChanges'],
  ) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function EventForm<Result>({
  initialValues,
  accounts,
  isNew = false,
  onSave,
  onSaved,
}: EventFormProps<Result>) {
  const form = useForm({initialValues, validate: EVENT_VALIDATION});
  useLeaveConfirmation(() => form.isDirty());
  const {handleSubmit, error} = useFormSubmit(form, async values => {
    const input = createEventInput(values);
    const changes = getChanges(
      createEventInput(form.getInitialValues()),
      input,
    );
    const result = await onSave(input, changes);
    form.resetDirty(values);
    onSaved(result);
  });

  return (
    <Stack
      renderRoot={props => (
        <form {...props} onSubmit={handleSubmit} noValidate />
      )}>
      <div className={classes.columns}>
        <Stack>
          <Section title="Details">
            <TextInput
              label="Name"
              maxLength={100}
              autoFocus={isNew}
              {...form.getInputProps('name')}
            />
            <SimpleGrid cols={{base: 1, sm: 2}}>
              <TimezoneSelect
                label="Time zone"
                description="For the schedule and daily totals."
                {...form.getInputProps('timezone')}
              />
              <Select
                label="Processor account"
                description="Takes this event’s card payments."
                data={accounts.map(({id, name, psp}) => ({
                  value: id,
                  label: `${name} (${PROCESSOR_LABELS[psp]})`,
                }))}
                {...form.getInputProps('processorAccountId')}
              />
            </SimpleGrid>
          </Section>
          <PolicySections form={form} />
        </Stack>
        <div className={classes.example}>
          <ExamplePrice values={form.values} />
        </div>
      </div>

      {(isNew || form.isDirty()) && (
        <Card className={classes.saveBar} padding="sm">
          <Stack gap="sm">
            <ErrorAlert error={error} />
            <Group gap="sm" justify="flex-end">
              <Text size="sm" c="dimmed" flex={1} pl="xs" visibleFrom="xs">
                {isNew
                  ? 'Next, you’ll add ticket types.'
                  : 'You have unsaved changes.'}
              </Text>
              {!isNew && (
                <Button variant="default" onClick={form.reset}>
                  Discard
                </Button>
              )}
              <Button type="submit" loading={form.submitting}>
                {isNew ? 'Create event' : 'Save changes'}
              </Button>
            </Group>
          </Stack>
        </Card>
      )}
    </Stack>
  );
}
