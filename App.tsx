import type {Services} from './src/services';

export default function App(_props: {services: Services}) {
  return null;
}
