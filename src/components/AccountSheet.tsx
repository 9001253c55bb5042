import {useContext, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ROLE_LABELS} from '../features/session/roles';
import {useServices} from '../hooks/useServices';
import {WorkspaceContext} from '../hooks/useWorkspace';
import {spacing} from '../styles';
import {BottomSheet} from './BottomSheet';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {ReaderRow} from './ReaderRow';
import {READER_SHEET_TITLE, ReaderSheetBody} from './ReaderSheet';
import {ScrollContent} from './ScrollContent';
import {SignOutButton} from './SignOutButton';
import {ValueRow} from './ValueRow';

interface Props {
  /** Undefined until the user has loaded. */
  email: string | undefined;
  onClose(): void;
}

export function AccountSheet({email, onClose}: Props) {
  const {appVersion} = useServices();
  const membership = useContext(WorkspaceContext)?.membership;
  const [isChoosingReader, setIsChoosingReader] = useState(false);

  // One Modal serves both steps: iOS keeps the outer of two nested Modals on
  // screen when both unmount at once, as they do when the session expires.
  if (isChoosingReader) {
    return (
      <BottomSheet title={READER_SHEET_TITLE} onClose={onClose}>
        <ReaderSheetBody onClose={() => setIsChoosingReader(false)} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title="Account"
      leading={<IconTile icon="account-outline" size={48} />}
      onClose={onClose}
      footer={<SignOutButton />}>
      <ScrollContent>
        <Card style={styles.details}>
          {email && <ValueRow label="E-mail" value={email} />}
          {membership && (
            <>
              <ValueRow label="Company" value={membership.organizationName} />
              <ValueRow label="Role" value={ROLE_LABELS[membership.role]} />
            </>
          )}
          <ValueRow label="App version" value={appVersion} />
        </Card>
        {membership?.permissions.includes('sell') && (
          <ReaderRow onPress={() => setIsChoosingReader(true)} />
        )}
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  details: {gap: spacing.lg},
});
