import {Code, Modal, SimpleGrid, Stack, Text} from '@mantine/core';
import type {Schemas} from '../../api/client.ts';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {formatDate} from '../../utils/format.ts';
import {AUDIT_ACTIONS} from './actions.ts';

interface AuditEntryModalProps {
  entry: Schemas['AuditLogEntry'];
  onClose: () => void;
}

export function AuditEntryModal({entry, onClose}: AuditEntryModalProps) {
  const time = `${formatDate(entry.createdAt)}, ${entry.createdAt.slice(11, 19)}`;
  return (
    <Modal
      opened
      title={AUDIT_ACTIONS[entry.action].label}
      size={600}
      onClose={onClose}>
      <Stack>
        <SimpleGrid cols={{base: 1, xs: 2}}>
          <PrimaryCell title={entry.operatorEmail} caption="Operator" />
          <PrimaryCell title={time} caption={`Entry ${entry.id}`} />
        </SimpleGrid>
        <Text className="overline">Recorded details</Text>
        <Code block mah={360} bg="var(--foyer-surface-raised)" tabIndex={0}>
          {JSON.stringify(entry.payload, null, 2)}
        </Code>
      </Stack>
    </Modal>
  );
}
