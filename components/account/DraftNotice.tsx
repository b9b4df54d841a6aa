import type { Profile, ProfileKind } from '@goodround/contract';
import type { ReactElement } from 'react';
import { publishProfile } from '@/api/profiles';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/stores/offline';
import { outlastDoubleTap } from '@/utils/outlastDoubleTap';

/** Shown to the owner of a profile that is not yet published, with the way to publish it. */
export function DraftNotice({ kind, profile }: { kind: ProfileKind; profile: Profile }): ReactElement | null {
  const offline = useOffline();
  const publishing = useAction(() => outlastDoubleTap(publishProfile(kind, profile.id)));
  if (profile.status !== 'draft') return null;
  return (
    <Notice
      tone="caution"
      message={`Your profile is a draft. Until you publish it, nobody can find you or your ${kind === 'org' ? 'campaigns' : 'offers'}.`}
    >
      <FieldError error={publishing.error} />
      <Button
        compact
        label="Publish profile"
        busy={publishing.busy}
        disabled={offline}
        onPress={publishing.run}
      />
    </Notice>
  );
}
