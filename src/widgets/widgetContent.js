import { selectUser } from '../account/accountSlice.js';
import {
  selectCircle,
  selectCircleUpdatedAtMs,
  selectLastSent,
  selectOtherMembers,
} from '../circle/circleSlice.js';
import { selectIsCircleDisabled } from '../circle/members.js';
import { selectUnits } from '../core/settingsSlice.js';
import { getDistanceM } from '../geo/distance.js';
import { selectPosition } from '../map/location/locationSlice.js';
import { getElapsedS, selectRecording } from '../recording/recordingSlice.js';
import { formatClockTime, formatDate, formatDuration } from '../ui/formatTime.js';
import { formatDistance, formatElevation } from '../ui/formatUnits.js';
import { colors } from '../ui/theme.js';
import { selectWidgetChoice } from './widgetsSlice.js';

const MAP_URL = 'headland://map';
const CIRCLE_URL = 'headland://circle';

const CIRCLE_PROMPTS = {
  signedOut: { title: 'Signed out', message: 'Sign in to see your circle.' },
  loading: { title: 'Not loaded', message: 'Open Headland while you are online.' },
  noCircle: { title: 'No circle', message: 'Tap to create or join one.' },
  noLocation: { title: 'No location', message: 'Allow location to use your circle.' },
  noMember: { title: 'No one yet', message: 'Members appear when they share.' },
};

function describeRecording(state, nowMs) {
  const recording = selectRecording(state);
  const units = selectUnits(state);
  if (recording.status === 'none') {
    return {
      status: 'notRecording',
      url: MAP_URL,
      accentColor: colors.mutedText,
      heading: 'Not recording',
      title: 'Head out',
      message: 'Tap to open the map and record a track.',
    };
  }
  const isPaused = recording.status === 'paused';
  return {
    status: recording.status,
    url: MAP_URL,
    accentColor: isPaused ? colors.warning : colors.recording,
    heading: isPaused ? 'Paused' : 'Recording',
    title: formatDistance(recording.distanceM, units, 2),
    stats: [
      { label: 'Time', value: formatDuration(getElapsedS(recording, nowMs)) },
      { label: 'Gain', value: formatElevation(recording.gainM, units) },
    ],
    footnote: isPaused ? 'Tap to resume' : `As of ${formatClockTime(nowMs)}`,
  };
}

/** Prefers members with a position: the nearest, or without `ownPosition` the last one seen. */
function findFeaturedMember(members, ownPosition) {
  const seenMembers = members
    .filter(({ seenAtMs }) => seenAtMs !== null)
    .sort((a, b) => b.seenAtMs - a.seenAtMs);
  const locatedMembers = seenMembers.filter(({ position }) => position);
  if (ownPosition) {
    const getMemberDistanceM = ({ position }) => getDistanceM(ownPosition, position);
    locatedMembers.sort((a, b) => getMemberDistanceM(a) - getMemberDistanceM(b));
  }
  return locatedMembers[0] ?? seenMembers[0];
}

function findCirclePromptStatus(state) {
  if (!selectUser(state)) return 'signedOut';
  if (selectCircleUpdatedAtMs(state) === null) return 'loading';
  if (!selectCircle(state)) return 'noCircle';
  return selectIsCircleDisabled(state) ? 'noLocation' : null;
}

function describeCirclePrompt(status) {
  const accentColor = colors.primaryText;
  return { status, url: CIRCLE_URL, accentColor, heading: 'Circle', ...CIRCLE_PROMPTS[status] };
}

function describeCircle(state, nowMs) {
  const promptStatus = findCirclePromptStatus(state);
  if (promptStatus) return describeCirclePrompt(promptStatus);
  const ownPosition = selectPosition(state) ?? selectLastSent(state);
  const member = findFeaturedMember(selectOtherMembers(state), ownPosition);
  if (!member) return describeCirclePrompt('noMember');

  const { userId, name, isPaused, position, seenAtMs } = member;
  const stats = [{ label: isPaused ? 'Since' : 'Last seen', value: formatClockTime(seenAtMs) }];
  if (position && ownPosition) {
    const distanceM = getDistanceM(ownPosition, position);
    stats.push({ label: 'Away', value: formatDistance(distanceM, selectUnits(state)) });
  }
  const appearance = isPaused
    ? { status: 'memberPaused', accentColor: colors.warning, heading: 'Paused' }
    : { status: 'member', accentColor: colors.primaryText, heading: selectCircle(state).name };
  return {
    ...appearance,
    url: `${CIRCLE_URL}/${userId}`,
    title: name,
    stats,
    // The date is always present, because the widget can outlast the day without an update.
    footnote: formatDate(seenAtMs, nowMs),
  };
}

/**
 * Returns what both platforms' widgets and the preview draw: `{ status, url, accentColor, heading,
 * title, message, stats, footnote, accessibilityLabel }`. iOS stores it in a property list, which
 * cannot hold null, so absent text is an empty string.
 */
export function getWidgetContent(state, nowMs) {
  const describeChoice =
    selectWidgetChoice(state) === 'circle' ? describeCircle : describeRecording;
  const content = { message: '', stats: [], footnote: '', ...describeChoice(state, nowMs) };
  const { heading, title, message, stats, footnote } = content;
  const statTexts = stats.map(({ label, value }) => `${label} ${value}`);
  const texts = [heading, title, message, ...statTexts, footnote];
  return { ...content, accessibilityLabel: texts.filter(Boolean).join(', ') };
}
