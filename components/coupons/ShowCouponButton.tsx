import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

export function ShowCouponButton({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      compact
      icon="qr-code-outline"
      label="Show coupon"
      onPress={() => navigation.navigate('Coupon', { id })}
    />
  );
}
