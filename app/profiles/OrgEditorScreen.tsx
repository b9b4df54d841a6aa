import type { ReactElement } from 'react';
import { ProfileEditor } from '@/components/profiles/ProfileEditor';

export function OrgEditorScreen(): ReactElement {
  return <ProfileEditor kind="org" />;
}
