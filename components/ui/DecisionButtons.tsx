import type { Decision } from '@goodround/contract';
import type Joi from 'joi';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useOffline } from '@/stores/offline';
import { outlastDoubleTap } from '@/utils/outlastDoubleTap';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { FormText } from './FormFields';
import { Notice } from './Notice';

interface DecisionButtonsProps {
  /** Whom or what is being decided on. */
  subject: string;
  yesLabel: string;
  noLabel: string;
  reasonLabel: string;
  reasonSchema: Joi.ObjectSchema<Partial<Decision>>;
  yes: () => Promise<unknown>;
  no: (decision: Partial<Decision>) => Promise<unknown>;
}

/** An organizer's yes, or a no with its reason. */
export function DecisionButtons({
  subject,
  yesLabel,
  noLabel,
  reasonLabel,
  reasonSchema,
  yes,
  no,
}: DecisionButtonsProps): ReactElement {
  const offline = useOffline();
  const [explaining, setExplaining] = useState(false);
  const agree = useAction(() => outlastDoubleTap(yes()));
  const form = useCheckedForm({
    defaults: { reason: '' },
    schema: reasonSchema,
    save: (decision) => outlastDoubleTap(no(decision)),
    onDone: () => setExplaining(false),
  });
  return (
    <>
      <Notice tone="danger" message={agree.error} />
      <View className="flex-row gap-2">
        <Button
          compact
          variant="outline"
          label={noLabel}
          accessibilityLabel={`${noLabel} ${subject}`}
          disabled={offline}
          onPress={() => setExplaining(true)}
          className="flex-1"
        />
        <Button
          compact
          label={yesLabel}
          accessibilityLabel={`${yesLabel} ${subject}`}
          busy={agree.busy}
          disabled={offline}
          onPress={agree.run}
          className="flex-1"
        />
      </View>
      <ConfirmSheet
        visible={explaining}
        title={`${noLabel} ${subject}`}
        confirmLabel={noLabel}
        busy={form.busy}
        error={form.error}
        onConfirm={form.submit}
        onClose={() => setExplaining(false)}
      >
        <FormText form={form} name="reason" label={reasonLabel} hint="They will read this." multiline />
      </ConfirmSheet>
    </>
  );
}
