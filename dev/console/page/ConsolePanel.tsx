import type { PropsWithChildren, ReactElement } from 'react';

export function ConsolePanel({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint: string }>): ReactElement {
  return (
    <section>
      <div>
        <h2>{title}</h2>
        <p className="hint">{hint}</p>
      </div>
      {children}
    </section>
  );
}
