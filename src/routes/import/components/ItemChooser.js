import { useState } from 'react';
import { Banner } from '../../../ui/Banner.js';
import { Button } from '../../../ui/Button.js';
import { ListCard } from '../../../ui/Card.js';
import { formatCount } from '../../../ui/formatUnits.js';
import { ListRow } from '../../../ui/ListRow.js';
import { layoutStyles, Row } from '../../../ui/Row.js';
import { getCheckboxProps, LineList } from './LineList.js';

const WAYPOINT_NAME_COUNT = 3;
// Below a longer list, the buttons would be off a small screen.
const MAX_SHORT_LIST_LENGTH = 3;

function summarizeWaypoints(waypoints) {
  const names = waypoints.slice(0, WAYPOINT_NAME_COUNT).map(({ name }) => name);
  return names.join(', ') + (waypoints.length > names.length ? ', …' : '');
}

/** Lets the user choose among a file's lines and waypoints; everything starts selected. */
export function ItemChooser({ lines, waypoints, onConfirm }) {
  const [selectedLines, setSelectedLines] = useState(() => new Set(lines));
  const [areWaypointsSelected, setAreWaypointsSelected] = useState(true);
  const areAllLinesSelected = selectedLines.size === lines.length;
  const isLongList = lines.length > MAX_SHORT_LIST_LENGTH;
  const items = [
    ...lines.filter((line) => selectedLines.has(line)),
    ...(areWaypointsSelected ? waypoints : []),
  ];

  function toggleLine(line) {
    const nextLines = new Set(selectedLines);
    if (!nextLines.delete(line)) nextLines.add(line);
    setSelectedLines(nextLines);
  }

  const actions = (
    <Row>
      {lines.length > 1 && (
        <Button
          variant="secondary"
          label={areAllLinesSelected ? 'Select none' : 'Select all'}
          style={layoutStyles.fill}
          onPress={() => setSelectedLines(new Set(areAllLinesSelected ? [] : lines))}
        />
      )}
      <Button
        label={`Import ${formatCount(items.length, 'item')}`}
        disabled={items.length === 0}
        style={layoutStyles.fill}
        onPress={() => onConfirm(items)}
      />
    </Row>
  );

  return (
    <>
      {lines.length === 0 && (
        <Banner
          tone="info"
          icon="information-outline"
          title="This file contains no line, only waypoints."
        />
      )}
      {isLongList && actions}
      {lines.length > 0 && (
        <LineList lines={lines} selectedLines={selectedLines} onLinePress={toggleLine} />
      )}
      {waypoints.length > 0 && (
        <ListCard>
          <ListRow
            icon="map-marker-multiple-outline"
            title={formatCount(waypoints.length, 'waypoint')}
            subtitle={summarizeWaypoints(waypoints)}
            onPress={() => setAreWaypointsSelected(!areWaypointsSelected)}
            {...getCheckboxProps(areWaypointsSelected)}
          />
        </ListCard>
      )}
      {!isLongList && actions}
    </>
  );
}
