import { Router } from 'express';

export function createSampleTourRouter(): Router {
  return Router();
}
