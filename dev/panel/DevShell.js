import { useState, useSyncExternalStore } from 'react';
import { DevPanel } from './DevPanel.js';
import './devShell.css';
import { PhoneFrame, usePhoneMetrics } from './PhoneFrame.js';

export function DevShell({ controls, children }) {
  const values = useSyncExternalStore(controls.subscribe, controls.getControls);
  const { isFramed } = usePhoneMetrics();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <div className="dev-shell">
      <PhoneFrame isBackground={values.isBackground}>{children}</PhoneFrame>
      {(isFramed || isPanelOpen) && (
        <DevPanel controls={controls} values={values} isOverlay={!isFramed} />
      )}
      {!isFramed && (
        <button
          className="panel-handle"
          aria-label="Dev panel"
          onClick={() => setIsPanelOpen(!isPanelOpen)}
        />
      )}
    </div>
  );
}
