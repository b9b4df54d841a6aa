import { useState, type ReactElement } from 'react';
import { RedemptionResult } from '@/components/coupons/RedemptionResult';
import { Scanner } from '@/components/coupons/Scanner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useRedemption } from '@/hooks/useRedemption';
import { useOffline } from '@/stores/offline';

export function RedeemScreen(): ReactElement {
  const offline = useOffline();
  const [typed, setTyped] = useState('');
  const { redeem, busy, tried, coupon, error, retry, next } = useRedemption();

  function startNext(): void {
    // A refused code stays, as it may only need one letter mending.
    if (coupon) setTyped('');
    next();
  }

  if (coupon || error) {
    const footer = (
      <>
        {retry && <Button label="Try again" disabled={offline} onPress={retry} />}
        <Button
          variant={retry ? 'outline' : 'primary'}
          label={coupon ? 'Next coupon' : 'Try another code'}
          onPress={startNext}
        />
      </>
    );
    return (
      <Screen footer={footer}>
        <RedemptionResult coupon={coupon} refusal={error} code={tried} />
      </Screen>
    );
  }
  const canSend = !offline && typed.trim() !== '';
  return (
    <Screen footer={<Button label="Redeem" busy={busy} disabled={!canSend} onPress={() => redeem(typed)} />}>
      {!offline && <Scanner onScan={redeem} />}
      <TextField
        label="Coupon code"
        hint="The eight characters under the QR code."
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => canSend && redeem(typed)}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
    </Screen>
  );
}
