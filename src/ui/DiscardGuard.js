import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet.js';
import { DISCARD_PROMPT } from './discardPrompt.js';

/** While `isActive`, asks before the screen closes. Other props override DISCARD_PROMPT. */
export function DiscardGuard({ isActive, onDiscard, ...props }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function handleConfirm() {
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      {...DISCARD_PROMPT}
      {...props}
      onConfirm={handleConfirm}
      onClose={() => setBlockedAction(null)}
    />
  );
}
