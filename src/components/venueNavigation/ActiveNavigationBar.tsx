import type {ReactNode} from 'react';

export function ActiveNavigationBar(): ReactNode {
  return null;
}
