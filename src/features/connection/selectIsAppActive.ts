import type {RootState} from '../../redux/store';

/** False while the app is in the background or covered by a system prompt. */
export function selectIsAppActive(state: RootState): boolean {
  return state.api.config.focused;
}
