import { useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { ConfirmSheet } from './ConfirmSheet.js';
import { DISCARD_PROMPT } from './discardPrompt.js';
import { ModalSheet } from './Sheet.js';
import { useRequestForm } from './useRequestForm.js';

// The state lives inside the portal, so a keystroke and its render are synchronous.
function SheetForm({ valuesRef, renderFields, ...formOptions }) {
  const form = useRequestForm(formOptions);
  useEffect(() => {
    valuesRef.current = form.values;
  }, [valuesRef, form.values]);
  return renderFields(form);
}

/**
 * A ModalSheet that holds a form. Dismissing it with changed values asks first, and "Keep editing"
 * reopens it with them. Other props go to useRequestForm, whose result `children(form)` receives.
 */
export function FormSheet({ title, initialValues, onClose, children, ...formOptions }) {
  const valuesRef = useRef(initialValues);
  const [draftValues, setDraftValues] = useState(initialValues);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDismissal() {
    if (shallowEqual(valuesRef.current, initialValues)) {
      onClose();
      return;
    }
    setDraftValues(valuesRef.current);
    setIsConfirming(true);
  }

  if (isConfirming) {
    return (
      <ConfirmSheet
        {...DISCARD_PROMPT}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <ModalSheet title={title} onClose={handleDismissal}>
      <SheetForm
        {...formOptions}
        initialValues={draftValues}
        valuesRef={valuesRef}
        renderFields={children}
      />
    </ModalSheet>
  );
}
