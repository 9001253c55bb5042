import {Card, Progress, Stack, Text, Title} from '@mantine/core';
import type {Schemas} from '../../api/client.ts';
import {formatCount, formatNumber} from '../../utils/format.ts';

export function ImportProgress(state: Schemas['Import']) {
  const {status, processedRowCount, rowCount} = state;
  const isCommitting = status === 'committing';
  const title = isCommitting ? 'Importing tickets' : 'Checking every row';

  return (
    <Card>
      <Stack maw={480} w="100%" mx="auto" py={56} ta="center" gap="sm">
        <Title order={2}>{title}</Title>
        <Progress
          aria-label={title}
          size="lg"
          animated
          transitionDuration={400}
          value={Math.max(3, (processedRowCount / rowCount) * 100)}
        />
        <Text size="sm" fw={700} className="amount">
          {formatNumber(processedRowCount)} of {formatCount(rowCount, 'row')}
        </Text>
        <Text size="sm" c="dimmed">
          {isCommitting
            ? 'The tickets appear all at once when this finishes. You can leave this page, and the box office keeps selling.'
            : 'Nothing is added yet.'}
        </Text>
      </Stack>
    </Card>
  );
}
