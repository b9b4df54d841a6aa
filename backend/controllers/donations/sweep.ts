import type { Context } from '../../services/context';

export async function sweepDonations(_context: Context): Promise<void> {}
