import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet.js';
import { DISCARD_PROMPT } from './discardPrompt.js';

/** While `isActive`, asks before the screen closes. Other props override DISCARD_PROMPT. */
export function DiscardGuard({ isActive, ...props }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      {...DISCARD_PROMPT}
      {...props}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
