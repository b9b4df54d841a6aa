import type { ReactElement } from 'react';
import { ProfileEditor } from '@/components/profiles/ProfileEditor';

export function SponsorEditorScreen(): ReactElement {
  return <ProfileEditor kind="sponsor" />;
}
