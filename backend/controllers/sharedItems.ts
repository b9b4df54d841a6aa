import type { Target } from '@goodround/contract';
import type { Context } from '../services/context';
import { readCampaign } from './campaigns/readCampaign';
import { readOrg, readSponsor } from './profiles/readProfile';

export interface SharedItem {
  title: string;
  description: string;
  imageUrl?: string;
}

/** What a guest would see of the item, so a preview shows nothing private. */
export async function readSharedItem(
  context: Context,
  { targetType, targetId }: Target,
): Promise<SharedItem> {
  if (targetType === 'sponsor') {
    const { businessName, offerings, imageUrls } = await readSponsor(context, targetId);
    return { title: businessName, description: offerings, imageUrl: imageUrls[0] };
  }
  if (targetType === 'org') {
    const { name, story, imageUrls } = await readOrg(context, targetId);
    return { title: name, description: story, imageUrl: imageUrls[0] };
  }
  const { title, description, orgId, orgName } = await readCampaign(context, targetId);
  const { imageUrls } = await readOrg(context, orgId);
  return { title, description: description || `A campaign by ${orgName}`, imageUrl: imageUrls[0] };
}
