import { PROFILE_NOUNS, type ProfileKind } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { ProfileOfKind } from '@/api/profiles';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loader } from '@/components/ui/Loader';
import { useProfile } from '@/hooks/resources';
import { useOwnProfileId } from '@/stores/session';
import { EDITOR_SCREENS } from '@/utils/screenNames';

interface OwnProfileProps<Kind extends ProfileKind> {
  kind: Kind;
  children: (profile: ProfileOfKind[Kind]) => ReactNode;
}

function Loaded<Kind extends ProfileKind>({
  kind,
  id,
  children,
}: OwnProfileProps<Kind> & { id: string }): ReactElement {
  return <Loader query={useProfile(kind, id)}>{children}</Loader>;
}

/** The account's own nonprofit or sponsor, or the way to make one. */
export function OwnProfile<Kind extends ProfileKind>(props: OwnProfileProps<Kind>): ReactElement {
  const navigation = useNavigation();
  const id = useOwnProfileId(props.kind);
  if (id) return <Loaded {...props} id={id} />;
  return (
    <EmptyState icon="people-outline" title={`You have no ${PROFILE_NOUNS[props.kind]} profile yet`}>
      <Button
        label="Create one"
        onPress={() => navigation.navigate(EDITOR_SCREENS[props.kind as ProfileKind])}
      />
    </EmptyState>
  );
}
