import { useState } from 'react';
import { Button } from '../../ui/Button.js';
import { useFollowStart } from '../hooks/useFollowStart.js';
import { DirectionSheet } from './DirectionSheet.js';

/** Asks for a direction and permissions, then follows `line`: `{ name, points, activity? }`. */
export function FollowButton({ line, style }) {
  const [isChoosingDirection, setIsChoosingDirection] = useState(false);
  const { startFollowing, isStarting, permissionSheets } = useFollowStart();

  function handleSelect(points) {
    setIsChoosingDirection(false);
    startFollowing({ ...line, points });
  }

  return (
    <>
      <Button
        label="Follow"
        icon="navigation"
        isLoading={isStarting}
        style={style}
        onPress={() => setIsChoosingDirection(true)}
      />
      {isChoosingDirection && (
        <DirectionSheet
          points={line.points}
          onSelect={handleSelect}
          onClose={() => setIsChoosingDirection(false)}
        />
      )}
      {permissionSheets}
    </>
  );
}
