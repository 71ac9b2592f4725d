import { bundleFunctions } from './bundleFunctions';
import { runCommand } from './runCommand';

runCommand(() => bundleFunctions('functions/src/index.ts', 'functions/lib'));
