import { Command, CommanderError, Option } from 'commander';
import { addBatchCommands } from './batchCommands';
import { addOrderCommands } from './orderCommands';
import { addProductCommands } from './productCommands';
import type { OperatorEnvironment, OperatorSession } from './session';

function createProgram({ stdout, stderr, openProject }: OperatorEnvironment): Command {
  const program = new Command('operator')
    .description('Runs the Dastak shop. Usage: npm run operator -- --project <id> <command>')
    .addOption(new Option('--project <id>', 'the Firebase project to act on').env('DASTAK_PROJECT'))
    .configureOutput({
      writeOut: (text) => stdout.write(text),
      writeErr: (text) => stderr.write(text),
    })
    .configureHelp({ showGlobalOptions: true })
    .exitOverride();

  const session: OperatorSession = {
    stderr,
    printLine: (text) => stdout.write(`${text}\n`),
    getContext() {
      const { project } = program.opts<{ project?: string }>();
      if (!project) throw new Error('No project: pass --project <id> or set DASTAK_PROJECT');
      const { context, description } = openProject(project);
      stderr.write(`Project: ${description}\n`);
      return context;
    },
  };
  addProductCommands(program.command('products').description('manage the catalogue'), session);
  addBatchCommands(program.command('batch').description('make and release stickers'), session);
  addOrderCommands(program.command('orders').description('confirm, ship and refund'), session);
  return program;
}

/** Runs one command and returns the exit code. */
export async function runOperator(
  commandArguments: string[],
  environment: OperatorEnvironment,
): Promise<number> {
  try {
    await createProgram(environment).parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its help or error text.
    if (error instanceof CommanderError) return error.exitCode;
    environment.stderr.write(`error: ${error instanceof Error ? error.message : String(error)}\n`);
    return 1;
  }
}
