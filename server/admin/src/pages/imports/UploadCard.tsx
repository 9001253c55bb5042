import {Anchor, Button, Card, FileButton, Stack, Text} from '@mantine/core';
import {IconFileSpreadsheet, IconUpload} from '@tabler/icons-react';
import {useRef, useState, type DragEvent} from 'react';
import {useNavigate} from 'react-router';
import {api} from '../../api/client.ts';
import {EmptyState} from '../../components/EmptyState.tsx';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {useEvent} from '../../layout/scope.ts';
import exampleUrl from './example.csv?url';

const MAX_FILE_MEGABYTES = 50;

/** The server refuses such a file too, but a browser would first send all of it. */
const TOO_LARGE_PROBLEM = {
  code: 'import_too_large',
  detail: `The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it, or delete the columns that you don’t need.`,
};

export function UploadCard() {
  const event = useEvent();
  const navigate = useNavigate();
  const resetInputRef = useRef<() => void>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [isTooLarge, setIsTooLarge] = useState(false);
  const upload = api.useMutation('post', '/events/{eventId}/imports');

  function uploadFile(file?: File | null) {
    // Lets the same file be chosen again after it was corrected.
    resetInputRef.current?.();
    if (!file || upload.isPending) {
      return;
    }
    const isAboveLimit = file.size > MAX_FILE_MEGABYTES * 1024 * 1024;
    setIsTooLarge(isAboveLimit);
    if (!isAboveLimit) {
      upload.mutate(
        {
          params: {path: {eventId: event.id}, query: {fileName: file.name}},
          headers: {'content-type': 'text/csv'},
          body: file,
          bodySerializer: body => body,
        },
        {onSuccess: ({id}) => navigate(id)},
      );
    }
  }

  function trackDrag(dragEvent: DragEvent) {
    dragEvent.preventDefault();
    setIsDragging(dragEvent.type === 'dragover');
  }

  return (
    <Stack>
      <ErrorAlert error={isTooLarge ? TOO_LARGE_PROBLEM : upload.error} />
      <Card
        padding={0}
        style={{
          border: `2px dashed var(--foyer-${isDragging ? 'accent' : 'input-border'})`,
        }}
        onDragOver={trackDrag}
        onDragLeave={trackDrag}
        onDrop={dropEvent => {
          trackDrag(dropEvent);
          uploadFile(dropEvent.dataTransfer.files[0]);
        }}>
        <EmptyState
          icon={IconFileSpreadsheet}
          title="Drop a CSV file here"
          message="One row per ticket, with its order number, ticket type, price and barcode. Holder and e-mail are optional. You see a preview before anything is added."
          action={
            <>
              <FileButton
                accept=".csv,.tsv,.txt,text/csv"
                resetRef={resetInputRef}
                onChange={uploadFile}>
                {props => (
                  <Button
                    {...props}
                    leftSection={<IconUpload size={18} />}
                    loading={upload.isPending}>
                    Choose a file
                  </Button>
                )}
              </FileButton>
              <Text size="xs" c="dimmed" mt="xs">
                Up to 200,000 rows or {MAX_FILE_MEGABYTES} MB ·{' '}
                <Anchor href={exampleUrl} download="example.csv" inherit>
                  Download an example
                </Anchor>
              </Text>
            </>
          }
        />
      </Card>
    </Stack>
  );
}
