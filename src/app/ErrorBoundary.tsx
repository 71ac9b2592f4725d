import type { PropsWithChildren, ReactElement } from 'react';

export function ErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
