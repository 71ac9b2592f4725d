import type { OrderContext } from '../orders/orders';

export interface TextOutput {
  write: (text: string) => unknown;
  isTTY?: boolean;
}

/** What the CLI needs from its process. */
export interface OperatorEnvironment {
  /** Receives results. */
  stdout: TextOutput;
  /** Receives the project's name, progress and errors. */
  stderr: TextOutput;
  openProject: (projectId: string) => { context: OrderContext; description: string };
}

/** What a command works with. `getContext` opens the project and names it to the operator. */
export interface OperatorSession {
  getContext: () => OrderContext;
  printLine: (text: string) => void;
  stderr: TextOutput;
}
