import logoUrl from './logo.svg';

export function Logo({size}: {size: number}) {
  return <img src={logoUrl} alt="" width={size} height={size} />;
}
