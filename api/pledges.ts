import type {
  CompletionReport,
  Decision,
  Page,
  Pledge,
  PledgeInput,
  PledgeMove,
  PledgeState,
} from '@goodround/contract';
import { api } from './client';

export function createPledge(input: PledgeInput): Promise<Pledge> {
  return api.post('/pledges', input);
}

export function getPledge(id: string): Promise<Pledge> {
  return api.get(`/pledges/${encodeURIComponent(id)}`);
}

export function movePledge(
  id: string,
  move: PledgeMove,
  details?: Partial<Decision> | CompletionReport,
): Promise<Pledge> {
  return api.post(`/pledges/${id}/${move}`, details);
}

export function listPledges(cursor?: string): Promise<Page<Pledge>> {
  return api.get('/me/pledges', { cursor });
}

export function listPledgeQueue(state: PledgeState, cursor?: string): Promise<Page<Pledge>> {
  return api.get('/me/org/pledges', { state, cursor });
}
