import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../keyValueStorage';

// RCTAsyncStorageExcludeFromBackup in Info.plist applies only to this default
// store, not to one made with createAsyncStorage().
export const keyValueStorage: KeyValueStorage = AsyncStorage;
