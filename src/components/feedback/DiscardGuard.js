import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Sheet } from './Sheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];
const SAVED_ACTION_TYPES = ['REPLACE', 'POP_TO'];

/**
 * Asks before going back discards unsaved input. With `onStepBack`, going back calls that instead.
 * A form that has saved leaves with `navigation.replace` or `popTo`, which are not intercepted.
 * While `isSubmitting`, going back does nothing, because the request cannot be cancelled.
 */
export function DiscardGuard({ hasUnsavedInput, isSubmitting = false, message, onStepBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  function handleLeave(action) {
    if (onStepBack && BACK_ACTION_TYPES.includes(action.type)) onStepBack();
    else setPendingAction(action);
  }

  usePreventRemove(hasUnsavedInput || Boolean(onStepBack), ({ data: { action } }) => {
    if (SAVED_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (!isSubmitting) handleLeave(action);
  });

  if (!pendingAction) return null;
  return (
    <Sheet
      icon="trash-can-outline"
      tone="danger"
      title={t('discard.title')}
      message={message}
      closeLabel={t('discard.keepEditing')}
      onClose={() => setPendingAction(null)}
    >
      <Button
        variant="danger"
        label={t('discard.confirm')}
        onPress={() => navigation.dispatch(pendingAction)}
      />
    </Sheet>
  );
}
