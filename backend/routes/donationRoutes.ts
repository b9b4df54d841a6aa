import { Router } from 'express';

export const donationRoutes = Router();
