import { Router } from 'express';

export const payPages = Router();
