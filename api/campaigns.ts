import type {
  Campaign,
  CampaignInput,
  CampaignSummary,
  DiscoverItem,
  Page,
  ProfileKind,
} from '@goodround/contract';
import { api, idempotent } from './client';

export function getCampaign(id: string): Promise<Campaign> {
  return api.get(`/campaigns/${encodeURIComponent(id)}`);
}

/** Creates it where there is no id. */
export function saveCampaign(id: string | undefined, input: CampaignInput, key: string): Promise<Campaign> {
  return id ? api.patch(`/campaigns/${id}`, input) : api.post('/campaigns', input, idempotent(key));
}

export function publishCampaign(id: string): Promise<Campaign> {
  return api.post(`/campaigns/${id}/publish`);
}

export function cancelCampaign(id: string): Promise<Campaign> {
  return api.post(`/campaigns/${id}/cancel`);
}

export function listOwnCampaigns(cursor?: string): Promise<Page<CampaignSummary>> {
  return api.get('/me/org/campaigns', { cursor });
}

/** A nonprofit's open campaigns, or those that a sponsor has backed. */
export function listCampaignsOf(
  kind: ProfileKind,
  id: string,
  cursor?: string,
): Promise<Page<CampaignSummary>> {
  return api.get(`/${kind}s/${id}/campaigns`, { cursor });
}

export function listUpcomingCampaigns(area: number, cursor?: string): Promise<Page<DiscoverItem>> {
  return api.get('/me/sponsor/upcoming', { area, cursor });
}
