import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';

/** While `isActive`, asks before the screen closes. Other props go to ConfirmSheet. */
export function DiscardGuard({ isActive, ...props }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      {...props}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
