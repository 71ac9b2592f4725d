import { createDevelopmentDependencies } from '../../../dev/functions/createDevelopmentDependencies';

export const dependencies = createDevelopmentDependencies();
