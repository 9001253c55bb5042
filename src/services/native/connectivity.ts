import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../connectivity';

// The default reachability check polls a Google URL, which a venue's network
// may block. API timeouts already detect a network that has no route.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  subscribe: listener =>
    // `isConnected` is null while the state is unknown, which must not block sales.
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
