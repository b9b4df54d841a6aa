import type { User } from '@goodround/contract';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FactsCard, type Fact } from '@/components/ui/FactsCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { useDeleteAccount } from '@/hooks/useSignOut';
import { useOffline } from '@/stores/offline';

const REMOVED: Fact = {
  icon: 'trash-outline',
  label: 'Removed',
  value: 'Your name, e-mail, sign-ins, favorites, pledge notes and places on future shifts.',
};
const NONPROFIT: Fact = {
  icon: 'people-outline',
  label: 'Your nonprofit',
  value:
    'Its profile and pictures are removed, its campaigns end, and pledges and hours not yet confirmed are cancelled. Receipts keep its name.',
};
const SPONSOR: Fact = {
  icon: 'storefront-outline',
  label: 'Your business',
  value: 'Its profile and pictures are removed. Unused coupons expire, and their holders are told.',
};
const KEPT: Fact = {
  icon: 'receipt-outline',
  label: 'Kept, without your name',
  value: 'Gifts, completed hours and redemptions. A gift under way still settles.',
};

export function DeleteAccountRow({ user }: { user: User }): ReactElement {
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  const deletion = useDeleteAccount();
  return (
    <>
      <MenuRow
        danger
        icon="trash-outline"
        label="Delete account"
        onPress={() => setAsking(true)}
        disabled={offline}
      />
      <ConfirmSheet
        visible={asking}
        title="Delete your account?"
        message="This cannot be undone."
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        busy={deletion.busy}
        error={deletion.error}
        onConfirm={deletion.run}
        onClose={() => setAsking(false)}
      >
        <FactsCard
          facts={[REMOVED, user.orgId !== null && NONPROFIT, user.sponsorId !== null && SPONSOR, KEPT]}
        />
      </ConfirmSheet>
    </>
  );
}
