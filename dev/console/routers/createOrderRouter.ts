import { Router } from 'express';
import type { Dependencies } from '../../../functions/src/dependencies';

export function createOrderRouter(_dependencies: Dependencies): Router {
  return Router();
}
