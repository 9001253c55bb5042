import {ActionBar} from '../../../components/ActionBar';
import {ReaderList} from '../../../components/ReaderList';
import {Screen} from '../../../components/Screen';
import {StackHeader} from '../../../components/StackHeader';
import {startOnReader} from '../../../features/checkout/openPayment';
import {useAppDispatch} from '../../../redux/hooks';
import {OtherMethodButton} from './PaymentButtons';

export function ReadersView() {
  const dispatch = useAppDispatch();
  return (
    <Screen
      header={<StackHeader title="Choose a reader" />}
      footer={
        <ActionBar isTransparent>
          <OtherMethodButton />
        </ActionBar>
      }>
      <ReaderList onSelected={readerId => dispatch(startOnReader(readerId))} />
    </Screen>
  );
}
