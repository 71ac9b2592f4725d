import { openProject } from './openProject';
import { runOperator } from './runOperator';

const { argv, stdout, stderr } = process;

void runOperator(argv.slice(2), { stdout, stderr, openProject }).then((exitCode) => {
  process.exitCode = exitCode;
});
