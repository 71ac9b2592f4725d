import { Router } from 'express';
import type { Dependencies } from '../../../functions/src/dependencies';

export function createCallRouter(_dependencies: Dependencies): Router {
  return Router();
}
